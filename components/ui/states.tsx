import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE, type Tone } from '@/constants/theme';
import { useProblemText } from '@/hooks/forms/use-problem';
import { useColors } from '@/hooks/ui/use-theme';

import { Button } from './button';
import { IconDisc } from './icon';
import { Text } from './text';

type EmptyProps = { icon: IconName; tone?: Tone; message: string; action?: { label: string; onPress: () => void } };

export function EmptyState({ icon, tone = 'rose', message, action }: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} tone={tone} />
      <Text tone="quiet" centered>
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useColors().rose} />
    </View>
  );
}

/** For a read that failed with nothing to show in its place. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const describe = useProblemText();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="blue"
      message={describe(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.lg, padding: SPACE.xl },
});
