import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

type Props<Id> = { options: readonly { id: Id; label: string }[]; value: Id; onChange: (id: Id) => void };

/** Tabs within a card. */
export function Segments<Id extends string>({ options, value, onChange }: Props<Id>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ id, label }) => (
        <Touchable
          key={id}
          role="tab"
          aria-selected={id === value}
          onPress={() => onChange(id)}
          style={[styles.segment, id === value && styles.selected]}
        >
          <Text variant="label" tone={id === value ? 'blue' : 'quiet'} centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: RADIUS.control },
  selected: { backgroundColor: colors.card, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
