import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memory } from '@/contract/records';
import { useAttempt } from '@/hooks/forms/use-problem';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppDispatch } from '@/store/hooks';
import { removeMemory } from '@/store/space/writes';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';

export function DeleteMemory({ memory, onDeleted }: { memory: Memory; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const showToast = useToast();
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    void attempt(async () => {
      await dispatch(removeMemory(memory));
      showToast({ message: t('editors.memory.deleted') });
      onDeleted();
    });
  }

  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        icon="trash-outline"
        label={t('editors.memory.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          icon="trash-outline"
          tone="danger"
          title={t('editors.memory.deleteTitle')}
          message={t('editors.memory.deleteBody')}
          confirm={{ label: t('editors.memory.deleteConfirm'), onPress: confirm }}
          cancelLabel={t('editors.memory.keep')}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
