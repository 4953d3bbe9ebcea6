import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';
import type { DayMark } from '@/services/storage/days';

import { Text } from './ui/text';

export const MARK_SIZE = 7;

type Marked = keyof DayMark;

/** A circle, a square and a diamond, so that colour alone never tells them apart. */
export function Mark({ of }: { of: Marked }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.mark, styles[of]]} />;
}

export function Legend({ partnerName, milestones }: { partnerName: string; milestones?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keys: [Marked, string][] = [
    ['you', t('common.you')],
    ['partner', partnerName],
  ];
  if (milestones) keys.push(['milestone', t('timeline.types.milestone')]);
  return (
    <View aria-hidden style={styles.legend}>
      {keys.map(([marked, name]) => (
        <View key={marked} style={styles.key}>
          <Mark of={marked} />
          <Text variant="caption" tone="quiet" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  you: { borderRadius: RADIUS.pill, backgroundColor: colors.blue },
  partner: { borderRadius: 1, backgroundColor: colors.rose },
  milestone: { transform: [{ rotate: '45deg' }, { scale: 0.9 }], backgroundColor: colors.amber },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flexShrink: 1 },
}));
