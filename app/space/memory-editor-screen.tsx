import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemoryForm } from '@/components/editors/memory-form';
import { Screen } from '@/components/ui/screen';
import { EmptyState, LoadingState } from '@/components/ui/states';
import { useMemory } from '@/hooks/space/use-memory';
import { selectUser } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';

import type { ScreenProps } from '../routes';

function OwnMemoryEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const { loaded, entry } = useMemory(id);
  if (entry && entry.actorId === userId) return <MemoryForm memory={entry.memory} />;
  return (
    <Screen title={t('editors.memory.editTitle')} leave="close">
      {loaded ? <EmptyState icon="image-outline" message={t('editors.memory.gone')} /> : <LoadingState />}
    </Screen>
  );
}

export function MemoryEditorScreen({ route }: ScreenProps<'MemoryEditor'>): ReactElement {
  const id = route.params?.memoryId;
  return id ? <OwnMemoryEditor key={id} id={id} /> : <MemoryForm />;
}
