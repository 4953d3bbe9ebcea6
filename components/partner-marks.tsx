import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Text } from './ui/text';

export const MARK_SIZE = 7;

/** Round for you and square for your partner, so that colour alone never tells them apart. */
export function Mark({ of }: { of: 'you' | 'partner' | 'neither' }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.mark, styles[of]]} />;
}

export function Legend({ partnerName }: { partnerName: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {(['you', 'partner'] as const).map((who) => (
        <View key={who} style={styles.key}>
          <Mark of={who} />
          <Text variant="caption" tone="quiet" style={styles.name}>
            {who === 'you' ? t('common.you') : partnerName}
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
  neither: { transform: [{ rotate: '45deg' }], backgroundColor: colors.amber },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flexShrink: 1 },
}));
