import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE, SPACE, faintTint } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Button } from './ui/button';
import { Icon } from './ui/icon';
import { Text } from './ui/text';

type Props = { icon: IconName; message: string; action?: { label: string; onPress: () => void } };

/** A line about what is shown around it, with at most one thing to do about that. */
export function Notice({ icon, message, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} tone="blue" />
      <Text role="status" variant="hint" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: faintTint(colors.blue),
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { maxWidth: '50%', paddingHorizontal: 0 },
}));
