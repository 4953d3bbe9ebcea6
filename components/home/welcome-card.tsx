import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayEnds } from '@/components/streak/day-ends';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { themedStyles } from '@/hooks/ui/use-theme';

/** Greets each partner in the new space, and tells them when their shared day ends. */
export function WelcomeCard({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('home.welcome.title');
  useAnnouncement(title);
  return (
    <Card testID="welcome" style={styles.card}>
      <View style={styles.title}>
        <Icon name="sparkles" tone="rose" />
        <Text role="heading" aria-level={2} variant="heading" style={styles.words}>
          {title}
        </Text>
      </View>
      <DayEnds />
      <IconButton
        icon="close-outline"
        tone="quiet"
        label={t('home.welcome.dismiss')}
        onPress={onDismiss}
        style={styles.dismiss}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.xs, padding: SPACE.md, borderColor: colors.pastelRose, backgroundColor: colors.roseWash },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xxl,
  },
  words: { flexShrink: 1 },
  dismiss: { position: 'absolute', top: 0, right: 0 },
}));
