import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Card } from './card';
import { Icon, IconTile } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type RowProps = {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. Put a control here only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function Row({ label, hint, icon, tone, leading, trailing, onPress }: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text variant="label" tone={tone === 'danger' ? 'danger' : 'ink'}>
          {label}
        </Text>
        {hint && (
          <Text variant="hint" tone="quiet">
            {hint}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} tone="quiet" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** Rows in a card with hairlines between them, under an optional heading. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" aria-level={2} variant="label" tone="quiet" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, gap: 2 },
  group: { gap: SPACE.sm },
  title: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xs },
  card: { gap: 0, padding: 0 },
  divider: { height: 1, marginLeft: SPACE.lg, backgroundColor: colors.hairline },
}));
