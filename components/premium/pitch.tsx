import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';

import { IconDisc } from '../ui/icon';
import { Text } from '../ui/text';

export function Pitch({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactElement {
  return (
    <View style={styles.pitch}>
      <IconDisc name={icon} tone="violet" />
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      <Text tone="quiet" centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ pitch: { alignItems: 'center', gap: SPACE.sm, paddingBottom: SPACE.xs } });
