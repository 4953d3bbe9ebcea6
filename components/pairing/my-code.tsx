import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { PINNED_FONT_SCALE, RADIUS, SPACE, faintTint } from '@/constants/theme';
import { invitationLink } from '@/contract/invitation';
import type { PairingCodeReply } from '@/contract/replies';
import { SECOND_MS, useNow } from '@/hooks/time/use-now';
import { useAttempt } from '@/hooks/forms/use-problem';
import { themedStyles } from '@/hooks/ui/use-theme';
import { useToast } from '@/hooks/ui/use-toast';
import { usePairingCodeQuery, useRegenerateCodeMutation, useServerConfigQuery } from '@/store/account/account-api';
import { useAppSelector } from '@/store/hooks';
import { selectServerUrl } from '@/store/account/session';

import { ShareButton } from './share-button';

function asClock(seconds: number): string {
  const parts = [seconds / 3600, (seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':');
}

function CurrentCode({ fetched }: { fetched: PairingCodeReply }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const attempt = useAttempt();
  const showToast = useToast();
  const [regenerateCode, { isLoading, data: made }] = useRegenerateCodeMutation();
  // The replaced code must not stay on show while the refetch is slow or fails.
  const { code, expiresAt, expiredCode } = made && made.expiresAt >= fetched.expiresAt ? made : fetched;
  const ownUrl = useAppSelector(selectServerUrl);
  const serverUrl = useServerConfigQuery().data?.publicUrl ?? ownUrl ?? '';
  const secondsLeft = Math.floor((Date.parse(expiresAt) - useNow(SECOND_MS)) / SECOND_MS);
  const expired = secondsLeft < 0;
  const text = t('pairing.invitation.text', { code, link: invitationLink(serverUrl, code) });

  async function copy(): Promise<void> {
    const copied = await setStringAsync(text);
    showToast({ message: copied ? t('pairing.mine.copied') : t('pairing.mine.copyFailed') });
  }

  async function regenerate(): Promise<void> {
    await regenerateCode().unwrap();
    showToast({ message: t('pairing.mine.regenerated') });
  }

  return (
    <>
      {expiredCode && !expired ? (
        <Notice icon="time-outline" tone="amber" message={t('pairing.mine.renewed', { expiredCode })} />
      ) : (
        <Text tone="quiet" centered>
          {t(expired ? 'pairing.mine.makeNew' : 'pairing.mine.message')}
        </Text>
      )}
      <View style={styles.ticket}>
        <Text
          testID="pairing-code"
          selectable
          variant="figure"
          tone={expired ? 'quiet' : 'rose'}
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          accessibilityHint={[...code].join(' ')}
          style={[styles.code, expired && styles.struck]}
        >
          {code}
        </Text>
        <Text role="timer" variant="hint" tone={expired ? 'danger' : 'quiet'} centered style={styles.countdown}>
          {expired ? t('pairing.mine.expired') : t('pairing.mine.expiresIn', { time: asClock(secondsLeft) })}
        </Text>
      </View>
      {!expired && (
        <View style={styles.actions}>
          <ShareButton code={code} serverUrl={serverUrl} text={text} onCopyInstead={copy} style={styles.action} />
          <Button
            variant="soft"
            icon="copy-outline"
            label={t('pairing.mine.copy')}
            onPress={copy}
            style={styles.action}
          />
        </View>
      )}
      <Button
        variant={expired ? 'solid' : 'plain'}
        icon="refresh"
        label={t('pairing.mine.regenerate')}
        busy={isLoading}
        onPress={() => attempt(regenerate)}
      />
    </>
  );
}

export function MyCode(): ReactElement {
  const { data, error, isFetching, refetch } = usePairingCodeQuery();
  if (data) return <CurrentCode fetched={data} />;
  return error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}

const useStyles = themedStyles((colors) => ({
  ticket: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.pastelRose,
    backgroundColor: faintTint(colors.rose),
  },
  // The padding balances the spacing that follows the last letter.
  code: { letterSpacing: 6, paddingLeft: 6 },
  struck: { textDecorationLine: 'line-through' },
  countdown: { fontVariant: ['tabular-nums'] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1 },
}));
