import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useTypedKeys } from '@/hooks/privacy/use-typed-keys';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { themedStyles } from '@/hooks/ui/use-theme';
import { reportError } from '@/services/crash-reports';
import { PIN_DIGITS } from '@/store/privacy/pin';

import { IconButton } from '../ui/button';
import { Intro } from '../ui/panel';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const KEY_SIZE = { usual: 72, short: 56 };

type Props = {
  title: string;
  message?: string;
  /** Resolves to what was wrong with the digits, if anything. */
  onComplete: (digits: string) => Promise<string | void>;
  onScan?: () => void;
  children?: ReactNode;
};

export function PinPad({ title, message, onComplete, onScan, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const short = useIsShort();
  const [digits, setDigits] = useState('');
  const [error, setError] = useState<string>();
  const size = short ? KEY_SIZE.short : KEY_SIZE.usual;
  const cell = { width: size, height: size };

  async function complete(pin: string): Promise<void> {
    const fault = await onComplete(pin).catch((failure: unknown) => {
      reportError(failure);
      return t('lock.notStored');
    });
    setDigits('');
    if (!fault) return;
    setError(fault);
    // Not through useAnnouncement, which is silent while the app is locked.
    AccessibilityInfo.announceForAccessibility(fault);
  }

  function press(key: string): void {
    if (digits.length === PIN_DIGITS) return;
    if (key === 'Backspace') setDigits(digits.slice(0, -1));
    if (!/^\d$/.test(key)) return;
    setError(undefined);
    setDigits(digits + key);
    if (digits.length + 1 === PIN_DIGITS) void complete(digits + key);
  }

  useTypedKeys(press);

  const digitKey = (digit: string): ReactElement => (
    <Touchable key={digit} group="pin-pad" onPress={() => press(digit)} style={[cell, styles.key]}>
      <Text variant="figure" maxFontSizeMultiplier={1.2} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );
  return (
    <View style={[styles.column, short && styles.tight]}>
      <Intro icon={short ? undefined : 'lock-closed'} tone="rose" title={title} />
      <View
        accessible
        role="img"
        aria-label={t('lock.entered', { count: digits.length, total: PIN_DIGITS })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_DIGITS }, (_, place) => (
          <View key={place} style={[styles.dot, place < digits.length && styles.filled]} />
        ))}
      </View>
      <Text
        key={error}
        role={error ? 'alert' : undefined}
        tone={error ? 'danger' : 'quiet'}
        centered
        style={styles.message}
      >
        {error ?? message}
      </Text>
      <View style={[styles.keys, { width: 3 * size + 2 * SPACE.xl + 1 }, short && styles.tightKeys]}>
        {[...'123456789'].map(digitKey)}
        {onScan ? (
          <IconButton icon="finger-print" tone="rose" label={t('lock.biometrics.use')} onPress={onScan} style={cell} />
        ) : (
          <View style={cell} />
        )}
        {digitKey('0')}
        <IconButton
          icon="backspace-outline"
          group="pin-pad"
          label={t('lock.erase')}
          onPress={() => press('Backspace')}
          style={cell}
        />
      </View>
      <View style={styles.foot}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.lg },
  tight: { gap: SPACE.md },
  dots: { flexDirection: 'row', gap: SPACE.lg },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill, borderWidth: 1.5, borderColor: colors.rose },
  filled: { backgroundColor: colors.rose },
  // Room for two lines, so that the keys hold still under the thumb.
  message: { minHeight: 42, maxWidth: 300 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, rowGap: SPACE.lg },
  tightKeys: { rowGap: SPACE.sm },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  digit: { fontWeight: '500', userSelect: 'none' },
  foot: { minHeight: SIZE.touch },
}));
