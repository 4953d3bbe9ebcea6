import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@/components/ui/button';
import { Intro } from '@/components/ui/panel';
import { CODE_INPUT_STYLE, FormField } from '@/components/ui/text-field';
import { MIN_PASSWORD_LENGTH } from '@/contract/limits';
import { newPasswordSchema, signInCodeSchema } from '@/contract/text';
import { useAttempt } from '@/hooks/forms/use-problem';
import { useSubmit } from '@/hooks/forms/use-submit';
import { useToast } from '@/hooks/ui/use-toast';
import { useRequestCodeMutation, useServerConfigQuery, useVerifyCodeMutation } from '@/store/account/account-api';

import { PasswordField } from './password-field';

const codeSchema = z.object({ code: signInCodeSchema, password: z.string() });
const codeAndPasswordSchema = codeSchema.extend({ password: newPasswordSchema });

type Props = { email: string; setsPassword: boolean; onVerified?: () => void };

/** The second step of signing in, and of choosing or resetting a password. */
export function CodeForm({ email, setsPassword, onVerified }: Props): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const showToast = useToast();
  const { data: config } = useServerConfigQuery();
  const [requestCode, resending] = useRequestCodeMutation();
  const [verifyCode, verifying] = useVerifyCodeMutation();
  const form = useForm({
    resolver: zodResolver(setsPassword ? codeAndPasswordSchema : codeSchema),
    defaultValues: { code: '', password: '' },
  });

  const submit = useSubmit(form, 'code', async ({ code, password }) => {
    await verifyCode({ email, code, password: setsPassword ? password : undefined }).unwrap();
    onVerified?.();
  });

  async function resend(): Promise<void> {
    await requestCode({ email }).unwrap();
    showToast({ message: t('account.code.resent') });
  }

  const codesGoTo = config?.codesGoTo ?? 'email';
  return (
    <>
      <Intro
        icon={codesGoTo === 'email' ? 'mail-open' : 'terminal'}
        title={t('account.code.title')}
        message={t(`account.code.${codesGoTo}`, { email })}
      />
      <FormField
        control={form.control}
        name="code"
        label={t('account.code.label')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={setsPassword ? () => form.setFocus('password') : submit}
        style={CODE_INPUT_STYLE}
      />
      {setsPassword && (
        <PasswordField
          control={form.control}
          name="password"
          label={t('account.code.newPassword')}
          hint={t('account.code.passwordHint', { min: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
      )}
      <Button
        label={setsPassword ? t('account.password.save') : t('account.signIn.submit')}
        busy={verifying.isLoading}
        onPress={submit}
      />
      <Button
        variant="plain"
        label={t('account.code.resend')}
        busy={resending.isLoading}
        onPress={() => attempt(resend)}
      />
    </>
  );
}
