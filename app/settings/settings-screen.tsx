import { useNavigation, useRoute } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInNotice } from '@/components/account/sign-in-notice';
import { Avatar } from '@/components/avatar';
import { PermissionNotice } from '@/components/alerts/permission-notice';
import { PastSpaces } from '@/components/pairing/past-spaces';
import { AlertRows } from '@/components/settings/alert-rows';
import { SignOutRow } from '@/components/settings/sign-out-row';
import { DownloadStory } from '@/components/story/download-story';
import { Icon } from '@/components/ui/icon';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { PACKS } from '@/contract/packs';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useDates } from '@/hooks/time/use-dates';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppSelector } from '@/store/hooks';
import { selectServerUrl, selectUser } from '@/store/account/session';
import { selectLockSet } from '@/store/privacy/lock';

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const paired = useRoute().name !== 'UnpairedSettings';
  const { date } = useDates();
  const showToast = useToast();
  const user = useAppSelector(selectUser);
  const partnerName = usePartnerName();
  const lockSet = useAppSelector(selectLockSet);
  const supportUrl = `${useAppSelector(selectServerUrl)}/support`;
  if (!user) return null;

  function openSupport(): void {
    openURL(supportUrl).catch(() => showToast({ message: t('settings.support.failed', { url: supportUrl }) }));
  }

  return (
    <Screen title={t('settings.title')} leave={paired ? undefined : 'back'}>
      <SignInNotice />
      <RowGroup>
        <Row
          leading={<Avatar emoji={user.avatarEmoji} tone="blue" />}
          label={t('settings.profile.label')}
          hint={t('settings.profile.hint', { name: user.displayName ?? '', email: user.email })}
          onPress={() => navigate('Profile')}
        />
        <Row
          icon="sparkles"
          tone="violet"
          label={t('settings.premium.label')}
          hint={
            user.isPremium && user.premiumUntil
              ? t('settings.premium.active', { date: date(user.premiumUntil) })
              : t('settings.premium.free')
          }
          onPress={() => navigate('Premium')}
        />
      </RowGroup>
      <AlertRows title={t('settings.groups.alerts')}>
        <Row
          icon="musical-notes"
          tone="rose"
          label={t('settings.pack')}
          hint={PACKS[user.packId].name}
          onPress={() => navigate('Packs')}
        />
      </AlertRows>
      {paired && <PermissionNotice />}
      <RowGroup title={t('settings.groups.privacy')}>
        <Row
          icon="lock-closed"
          tone="rose"
          label={t('lock.title')}
          hint={lockSet ? t('lock.hint.on') : t('lock.hint.off')}
          onPress={() => navigate('Lock')}
        />
        <Row
          icon="phone-portrait"
          label={t('settings.devices.label')}
          hint={t('settings.devices.hint')}
          onPress={() => navigate('Devices')}
        />
        {paired && <DownloadStory variant="row" />}
      </RowGroup>
      <PastSpaces />
      <RowGroup title={t('settings.groups.account')}>
        <Row
          icon="key"
          label={t('settings.password.label')}
          hint={user.hasPassword ? t('settings.password.change') : t('settings.password.choose')}
          onPress={() => navigate('Password')}
        />
        <Row
          icon="help-buoy"
          tone="green"
          label={t('settings.support.label')}
          hint={t('settings.support.hint')}
          trailing={<Icon name="open-outline" size={18} tone="quiet" />}
          onPress={openSupport}
        />
        <SignOutRow />
      </RowGroup>
      <RowGroup title={t('settings.groups.leaving')}>
        {paired && (
          <Row
            icon="heart-dislike"
            tone="danger"
            label={t('leaving.unpair.label')}
            hint={t('leaving.unpair.hint', { name: partnerName })}
            onPress={() => navigate('Unpair')}
          />
        )}
        <Row
          icon="trash"
          tone="danger"
          label={t('leaving.deletion.label')}
          hint={t('leaving.deletion.hint')}
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
