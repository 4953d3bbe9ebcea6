import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

type Props = { icon: IconName; emoji?: string; caption: string; label?: string; onPress: () => void };

/** A round button with a caption, beside the tap button. An emoji takes the icon's place. */
export function Shortcut({ icon, emoji, caption, label = caption, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
      <View style={styles.disc}>
        {emoji ? (
          <Text variant="title" allowFontScaling={false}>
            {emoji}
          </Text>
        ) : (
          <Icon name={icon} tone="blue" size={22} />
        )}
      </View>
      <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  shortcut: { minWidth: SIZE.bar, alignItems: 'center', gap: SPACE.xs },
  disc: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
