import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@/components/ui/button';
import { Intro, Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { FormField } from '@/components/ui/text-field';
import { PAST_SPACE_DAYS } from '@/contract/limits';
import { deleteConfirmationSchema } from '@/contract/requests';
import { useSubmit } from '@/hooks/forms/use-submit';
import { useToast } from '@/hooks/ui/use-toast';
import { deleteAccount } from '@/store/account/delete-account';
import { useAppDispatch } from '@/store/hooks';

const schema = z.object({ confirmation: deleteConfirmationSchema });

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { confirmation: '' } });
  const { isSubmitting } = useFormState({ control: form.control });
  const submit = useSubmit(form, 'confirmation', async () => {
    await dispatch(deleteAccount());
    showToast({ message: t('settings.deletion.deleted') });
  });
  return (
    <Screen title={t('settings.deletion.label')} leave="back">
      <Panel>
        <Intro
          icon="trash"
          tone="danger"
          title={t('settings.deletion.title')}
          message={t('settings.deletion.message', { days: PAST_SPACE_DAYS })}
        />
        <FormField
          control={form.control}
          name="confirmation"
          label={t('settings.deletion.confirm')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <Button tone="danger" label={t('settings.deletion.submit')} busy={isSubmitting} onPress={submit} />
      </Panel>
    </Screen>
  );
}
