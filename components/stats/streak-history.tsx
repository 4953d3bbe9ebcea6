import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { SPACE, tint } from '@/constants/theme';
import type { AdvancedStats } from '@/contract/replies';
import { formatDay } from '@/hooks/time/use-days';
import { useColors } from '@/hooks/ui/use-theme';

import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { ChartCard } from './chart-card';
import { Fact } from './fact';

const SHOWN_AT_A_TIME = 5;
const BAR = { height: 8, rx: 4 };

export function StreakHistory({ streaks }: Pick<AdvancedStats, 'streaks'>): ReactElement {
  const { t } = useTranslation();
  const { amber } = useColors();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const longest = Math.max(...streaks.map(({ length }) => length));
  return (
    <ChartCard title={t('stats.streaks.title')}>
      {streaks.length === 0 && <Text tone="quiet">{t('stats.streaks.none')}</Text>}
      {streaks.slice(0, shown).map(({ from, to, length }) => {
        const end = formatDay(to, 'mediumDate');
        const start = formatDay(from, from.slice(0, 4) === to.slice(0, 4) ? 'shortDate' : 'mediumDate');
        return (
          <View key={from} style={styles.streak}>
            <Fact
              label={from === to ? end : t('stats.streaks.range', { from: start, to: end })}
              value={t('stats.days', { count: length })}
            />
            <Svg aria-hidden width="100%" height={BAR.height}>
              <Rect {...BAR} width="100%" fill={tint(amber)} />
              <Rect {...BAR} width={`${(length / longest) * 100}%`} fill={amber} />
            </Svg>
          </View>
        );
      })}
      {streaks.length > shown && (
        <Button variant="plain" label={t('stats.streaks.more')} onPress={() => setShown(shown + SHOWN_AT_A_TIME)} />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({ streak: { gap: SPACE.xs } });
