import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { PINNED_FONT_SCALE, SPACE, type Tone } from '@/constants/theme';
import { isAlive } from '@/contract/streak';
import type { Outlook } from '@/hooks/streak/outlook';
import { useOutlook } from '@/hooks/streak/use-outlook';
import { themedStyles } from '@/hooks/ui/use-theme';
import { selectCouple } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';

import { Flame } from './flame';
import { Week, type WeekProps } from './week';

const TONES: Partial<Record<Outlook, Tone>> = { atRisk: 'amber', yourTurn: 'ink', yoursToStart: 'ink' };

function CardOf(props: WeekProps): ReactElement {
  const { streak, timeZone, short } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { outlook, words } = useOutlook(streak, timeZone);
  const atRisk = outlook === 'atRisk';
  const alight = isAlive(streak);
  const count = streak.current;
  return (
    <Card testID="streak-card" style={[styles.card, short && styles.tight, atRisk && styles.atRisk]}>
      <View style={styles.row}>
        <View accessible role="img" aria-label={t('streak.label', { count })} style={styles.count}>
          <Flame size={short ? 32 : 40} alight={alight} />
          <View style={styles.figure}>
            <Text
              variant="figure"
              tone={alight ? 'ink' : 'quiet'}
              maxFontSizeMultiplier={1.1}
              style={streak.lapsed && styles.lost}
            >
              {count}
            </Text>
            <Text variant="hint" tone="quiet" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
              {t('streak.unit', { count })}
            </Text>
          </View>
        </View>
        <Week {...props} />
      </View>
      <Text
        variant={short ? 'caption' : 'hint'}
        tone={TONES[outlook] ?? (streak.mended ? 'green' : 'quiet')}
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        style={atRisk && styles.urgent}
      >
        {words}
      </Text>
    </Card>
  );
}

export function StreakCard({ short }: { short: boolean }): ReactElement | null {
  // Not the whole couple, which changes with every tap.
  const shown = useAppSelector((state) => {
    const couple = selectCouple(state);
    return couple && { streak: couple.streak, timeZone: couple.timeZone, pairedAt: couple.pairedAt };
  }, shallowEqual);
  return shown && <CardOf {...shown} short={short} />;
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.xs, paddingVertical: SPACE.md },
  tight: { gap: 2, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  atRisk: { backgroundColor: colors.amberWash, borderColor: colors.amber },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
  count: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  figure: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  lost: { textDecorationLine: 'line-through' },
  urgent: { fontWeight: '700' },
}));
