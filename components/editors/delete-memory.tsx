import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttempt } from '@/hooks/forms/use-problem';
import { useToast } from '@/hooks/ui/use-toast';
import { useDeleteMemoryMutation } from '@/store/memory-api';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';

export function DeleteMemory({ id, onDeleted }: { id: string; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const showToast = useToast();
  const [deleteMemory, { isLoading }] = useDeleteMemoryMutation();
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    void attempt(async () => {
      await deleteMemory(id).unwrap();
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
        busy={isLoading}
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
