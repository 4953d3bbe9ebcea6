import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useRelativeDates } from '@/hooks/time/use-relative-dates';
import { useAppSelector } from '@/store/hooks';
import { selectOwnStatus } from '@/store/space/space';

import { SendMark } from '../messages/send-mark';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

/** The user's status as it stands, and whether it has left the device. */
export function CurrentStatus({ onClear }: { onClear: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { age } = useRelativeDates();
  const status = useAppSelector(selectOwnStatus);
  if (!status) return null;

  const { emoji, message, updatedAt, pending } = status;
  return (
    <Card testID="current-status" style={styles.card}>
      <View style={styles.words}>
        <Text variant="label">{`${emoji} ${message}`.trim()}</Text>
        <SendMark time={t('home.partner.updated', { age: age(updatedAt) })} state={pending?.state} />
      </View>
      <Button variant="plain" label={t('home.status.clear')} onPress={onClear} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  words: { flexGrow: 1, flexBasis: '50%', gap: 2 },
});
