import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Pending } from '@/services/sync/entry';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export type SendMarkProps = Partial<Pick<Pending, 'state' | 'reason'>> & {
  time: string;
  /** Drawn first, to tell what was sent. */
  icon?: ReactNode;
};

function unsentWords(state: Pending['state'], reason: string | undefined): string {
  if (state === 'queued') return t('common.sending.queued');
  return reason ? t('common.sending.refusedBecause', { reason }) : t('common.sending.refused');
}

type Props = SendMarkProps & { style?: StyleProp<ViewStyle> };

/** When something was sent, or that it has not been. */
export function SendMark({ time, state, reason, icon, style }: Props): ReactElement {
  const tone = state === 'refused' ? 'danger' : 'quiet';
  return (
    <View style={[styles.mark, style]}>
      {icon}
      {state && <Icon name={state === 'queued' ? 'time-outline' : 'alert-circle'} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} style={styles.words}>
        {state ? unsentWords(state, reason) : time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  words: { flexShrink: 1 },
});
