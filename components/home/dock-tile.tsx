import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { PINNED_FONT_SCALE, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';
import type { Pending } from '@/services/sync/entry';

type Props = {
  icon: IconName;
  emoji?: string;
  caption: string;
  label?: string;
  pending?: Pending;
  onPress: () => void;
};

/** A tile below the tap button. An emoji takes the icon's place, and the state of an unsent write the caption's. */
export function DockTile({ icon, emoji, caption, label = caption, pending, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = pending && t(`common.sending.${pending.state}`);
  const tone = pending?.state === 'refused' ? 'danger' : 'quiet';
  return (
    <Touchable aria-label={label} accessibilityHint={state} onPress={onPress} style={styles.tile}>
      {emoji ? (
        <Text variant="heading" allowFontScaling={false}>
          {emoji}
        </Text>
      ) : (
        <Icon name={icon} tone="blue" size={22} />
      )}
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={PINNED_FONT_SCALE}>
        {state ?? caption}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    minWidth: 72,
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
