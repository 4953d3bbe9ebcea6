import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { CodeForm } from '@/components/account/code-form';
import { PasswordField } from '@/components/account/password-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Intro, Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { FormField } from '@/components/ui/text-field';
import { emailSchema, passwordSchema } from '@/contract/text';
import { useSubmit } from '@/hooks/forms/use-submit';
import { useRelativeDates } from '@/hooks/time/use-relative-dates';
import { CAN_CHOOSE_SERVER } from '@/services/device/this-device';
import { usePasswordSignInMutation, useRequestCodeMutation, useServerConfigQuery } from '@/store/account/account-api';
import { selectInvitedCode } from '@/store/account/invitation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectServerUrl } from '@/store/account/session';
import { awaitCode, selectSignedOutBy } from '@/store/account/sign-in';
import { keepNotes } from '@/store/privacy/notes';

import type { ScreenProps } from '../routes';

type Method = 'code' | 'password' | 'reset';

const emailOnlySchema = z.object({ email: emailSchema, password: z.string() });
const withPasswordSchema = emailOnlySchema.extend({ password: passwordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { when } = useRelativeDates();
  const occasion = useAppSelector((state) => selectSignedOutBy(state) ?? (selectInvitedCode(state) ? 'invited' : null));
  const awaited = useAppSelector((state) => state.notes.awaitedCode);
  const host = useAppSelector(selectServerUrl)?.replace(/^https?:\/\//, '') ?? '';
  const [method, setMethod] = useState<Method>('code');
  const [requestCode, requesting] = useRequestCodeMutation();
  const [signIn, signingIn] = usePasswordSignInMutation();
  // Afresh, since a restored backup may be why the user is here. The next step needs it too.
  const { data: config } = useServerConfigQuery(undefined, { refetchOnMountOrArgChange: true });

  const byPassword = method === 'password';
  const form = useForm({
    resolver: zodResolver(byPassword ? withPasswordSchema : emailOnlySchema),
    defaultValues: { email: awaited?.email ?? '', password: '' },
  });
  const submit = useSubmit(form, byPassword ? 'password' : 'email', async ({ email, password }) => {
    if (byPassword) return signIn({ email, password }).unwrap();
    await requestCode({ email }).unwrap();
    await dispatch(awaitCode(email, method === 'reset'));
  });

  const enterEarlierCode = form.handleSubmit(({ email }) => dispatch(awaitCode(email, method === 'reset')));

  function switchTo(next: Method): void {
    form.clearErrors();
    setMethod(next);
  }

  if (awaited) {
    return (
      <Screen>
        <Panel
          below={
            <Button
              variant="plain"
              label={t('account.signIn.otherEmail')}
              onPress={() => dispatch(keepNotes({ awaitedCode: null }))}
            />
          }
        >
          <CodeForm email={awaited.email} setsPassword={awaited.setsPassword} />
        </Panel>
      </Screen>
    );
  }

  const alternatives = (
    <>
      <Button
        variant="plain"
        label={method === 'code' ? t('account.signIn.usePassword') : t('account.signIn.useCode')}
        onPress={() => switchTo(method === 'code' ? 'password' : 'code')}
      />
      {CAN_CHOOSE_SERVER && (
        <Button
          variant="plain"
          tone="quiet"
          label={t('account.server.change', { host })}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      )}
    </>
  );
  return (
    <Screen>
      <Panel below={alternatives}>
        <Intro
          icon={method === 'code' ? 'mail' : 'key'}
          title={method === 'reset' ? t('account.signIn.resetTitle') : t('account.signIn.title')}
          message={
            occasion && method !== 'reset'
              ? t(`account.signIn.occasion.${occasion}`)
              : t(`account.signIn.intro.${method}`)
          }
        />
        {config?.restoredFrom && (
          <Notice
            icon="time-outline"
            tone="amber"
            message={t('account.signIn.restored', { when: when(config.restoredFrom) })}
          />
        )}
        <FormField
          control={form.control}
          name="email"
          label={t('account.signIn.email')}
          placeholder={t('account.signIn.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={byPassword ? 'next' : 'send'}
          onSubmitEditing={byPassword ? () => form.setFocus('password') : submit}
        />
        {byPassword && (
          <PasswordField
            control={form.control}
            name="password"
            label={t('account.signIn.password')}
            autoComplete="current-password"
            onSubmitEditing={submit}
          />
        )}
        <Button
          label={byPassword ? t('account.signIn.submit') : t('account.signIn.sendCode')}
          busy={requesting.isLoading || signingIn.isLoading}
          onPress={submit}
        />
        {!byPassword && requesting.isError && (
          <Button variant="plain" label={t('account.signIn.haveCode')} onPress={enterEarlierCode} />
        )}
        {byPassword && <Button variant="plain" label={t('account.signIn.forgot')} onPress={() => switchTo('reset')} />}
      </Panel>
    </Screen>
  );
}
