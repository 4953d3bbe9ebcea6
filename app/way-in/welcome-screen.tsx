import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { HomeScreenNotice } from '@/components/alerts/device-guide';
import { AppMark } from '@/components/app-mark';
import { HeartDisc } from '@/components/heart-disc';
import { Button } from '@/components/ui/button';
import { Intro, Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { HEART, SPACE } from '@/constants/theme';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useAppSelector } from '@/store/hooks';
import { selectInvitedCode } from '@/store/account/invitation';
import { selectServerUrl } from '@/store/account/session';

import type { ScreenProps } from '../routes';

const PROMISES = [
  { name: 'tap', icon: 'heart', tone: 'rose' },
  { name: 'streak', icon: 'flame', tone: 'amber' },
  { name: 'private', icon: 'lock-closed', tone: 'blue' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useAppSelector(selectServerUrl);
  const code = useAppSelector(selectInvitedCode);
  const size = useIsShort() ? 72 : 112;
  return (
    <Screen>
      <Panel below={!code && <HomeScreenNotice />}>
        <View style={styles.mark}>
          <HeartDisc size={size}>
            <Svg width={size * 0.8} height={size * 0.8} viewBox="0 0 100 100">
              <AppMark color={HEART.glyph} />
            </Svg>
          </HeartDisc>
        </View>
        {code ? (
          <Intro title={t('account.welcome.invited.title')} message={t('account.welcome.invited.message', { code })} />
        ) : (
          <Intro title={t('account.welcome.title')} message={t('account.welcome.appName')} />
        )}
        <View style={styles.promises}>
          {PROMISES.map(({ name, ...look }) => (
            <Row
              key={name}
              {...look}
              label={t(`account.welcome.${name}.label`)}
              hint={t(`account.welcome.${name}.hint`)}
            />
          ))}
        </View>
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate(serverUrl ? 'SignIn' : 'ServerAddress')}
        />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', paddingVertical: SPACE.xs },
  promises: { marginHorizontal: -SPACE.lg, marginTop: -SPACE.sm },
});
