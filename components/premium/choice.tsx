import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Touchable, type TouchableProps } from '../ui/touchable';

type Props = TouchableProps & { label: string; hint: string; chosen: boolean; locked?: boolean };

/** One of several, as a card. A locked one can be pressed too, which is how its upsell opens. */
export function Choice({ label, hint, chosen, locked = false, style, ...touchable }: Props): ReactElement {
  const styles = useStyles();
  const open = chosen ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      {...touchable}
      style={[styles.choice, chosen && styles.chosen, style]}
    >
      <Row
        label={label}
        hint={hint}
        leading={<Icon name={locked ? 'lock-closed' : open} size={24} tone={chosen ? 'blue' : 'quiet'} />}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  chosen: { borderColor: colors.blue, boxShadow: `0 0 0 1px ${colors.blue}` },
}));
