import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/account/code-form';
import { Button } from '@/components/ui/button';
import { Intro, Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { useAttempt } from '@/hooks/forms/use-problem';
import { useToast } from '@/hooks/ui/use-toast';
import { useRequestCodeMutation } from '@/store/account/account-api';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';

import type { ScreenProps } from '../routes';

export function PasswordScreen({ navigation }: ScreenProps<'Password'>): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const showToast = useToast();
  const email = useAppSelector((state) => selectUser(state)?.email ?? '');
  const [requestCode, { isLoading, isError }] = useRequestCodeMutation();
  const [codeSent, setCodeSent] = useState(false);

  async function sendCode(): Promise<void> {
    await requestCode({ email }).unwrap();
    setCodeSent(true);
  }

  function finish(): void {
    showToast({ message: t('account.password.saved') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={t('account.password.title')} leave="back">
      <Panel>
        {codeSent ? (
          <CodeForm email={email} setsPassword onVerified={finish} />
        ) : (
          <>
            <Intro
              icon="key"
              title={t('account.signIn.resetTitle')}
              message={t('account.password.message', { email })}
            />
            <Button label={t('account.signIn.sendCode')} busy={isLoading} onPress={() => attempt(sendCode)} />
            {isError && (
              <Button variant="plain" label={t('account.signIn.haveCode')} onPress={() => setCodeSent(true)} />
            )}
          </>
        )}
      </Panel>
    </Screen>
  );
}
