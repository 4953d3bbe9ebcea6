import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export type SendMarkProps = {
  time: string;
  state?: 'sent' | 'queued' | 'refused';
  /** The server's words for a refusal. */
  reason?: string;
  /** Drawn first, to tell what was sent. */
  icon?: ReactNode;
};

/** When something was sent, or that it has not been. */
export function SendMark({ time, state = 'sent', reason, icon }: SendMarkProps): ReactElement {
  const { t } = useTranslation();
  const tone = state === 'refused' ? 'danger' : 'quiet';
  const words = {
    sent: time,
    queued: t('common.sending.queued'),
    refused: reason ? t('common.sending.refusedBecause', { reason }) : t('common.sending.refused'),
  };
  return (
    <View style={styles.mark}>
      {icon}
      {state !== 'sent' && <Icon name={state === 'queued' ? 'time-outline' : 'alert-circle'} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} style={styles.words}>
        {words[state]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  words: { flexShrink: 1 },
});
