import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = { label: string; selected: boolean; onPress: () => void; icon?: IconName };

export function Chip({ label, selected, onPress, icon }: Props): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onFill' : 'ink';
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.blue, backgroundColor: colors.blue },
}));
