import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE, SPACE, type Tone } from '@/constants/theme';
import { useIsShort } from '@/hooks/ui/use-is-short';

import { Card } from './card';
import { Icon, IconDisc } from './icon';
import { Text } from './text';

type IntroProps = { icon?: IconName; tone?: Tone; title: string; message?: string };

/** An icon disc, a title and a line beneath, centred. */
export function Intro({ icon, tone, title, message }: IntroProps): ReactElement {
  const short = useIsShort();
  return (
    <View style={styles.intro}>
      {icon && <IconDisc name={icon} tone={tone} size={short ? SIZE.control : SIZE.disc} />}
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {message && (
        <Text tone="quiet" centered>
          {message}
        </Text>
      )}
    </View>
  );
}

/** One of a few things to know, beside its glyph. */
export function Point({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.point}>
      <Icon name={icon} tone="quiet" />
      <Text style={styles.words}>{text}</Text>
    </View>
  );
}

/** The one centred card of the screens from Welcome to Pairing. `below` follows it, at the same width. */
export function Panel({ children, below }: { children: ReactNode; below?: ReactNode }): ReactElement {
  const short = useIsShort();
  return (
    <View style={styles.column}>
      <Card style={[styles.card, short && styles.tight]}>{children}</Card>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACE.sm },
  point: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.panel,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  card: { gap: SPACE.lg, padding: SPACE.xl, borderRadius: RADIUS.panel },
  tight: { gap: SPACE.md, padding: SPACE.lg },
});
