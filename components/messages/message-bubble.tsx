import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Text } from '../ui/text';
import { SendMark, type SendMarkProps } from './send-mark';

type Props = SendMarkProps & {
  text: ReactNode;
  mine: boolean;
  /** For screen readers, which can't see the bubble's side. */
  author: string;
  testID?: string;
};

export function MessageBubble({ text, mine, author, testID, ...mark }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
      <View accessible role="img" aria-label={author} style={styles.author} />
      <Text>{text}</Text>
      <SendMark {...mark} style={styles.mark} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '88%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.card,
  },
  mine: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs, backgroundColor: colors.blueWash },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs, backgroundColor: colors.roseWash },
  author: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SPACE.md },
  mark: { marginLeft: 'auto', paddingBottom: 1 },
}));
