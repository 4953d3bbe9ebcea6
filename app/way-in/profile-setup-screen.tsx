import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/account/profile-fields';
import { Button } from '@/components/ui/button';
import { Intro, Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { useProfileForm } from '@/hooks/forms/use-profile-form';
import { deviceTimeZone } from '@/services/device/time-zones';
import { signOut } from '@/store/account/sign-out';
import { useAppDispatch } from '@/store/hooks';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { form, submit, saving } = useProfileForm({ displayName: '', avatarEmoji: null, timeZone: deviceTimeZone() });
  return (
    <Screen>
      <Panel below={<Button variant="plain" label={t('settings.signOut.label')} onPress={() => dispatch(signOut())} />}>
        <Intro icon="person" title={t('account.profile.setupTitle')} message={t('account.profile.setupMessage')} />
        <ProfileFields control={form.control} />
        <Button label={t('common.continue')} busy={saving} onPress={submit} />
      </Panel>
    </Screen>
  );
}
