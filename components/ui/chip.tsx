import type { ReactElement } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

type Props = { label: string; selected: boolean; onPress: () => void };

export function Chip({ label, selected, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      <Text variant="label" tone={selected ? 'onFill' : 'ink'}>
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
