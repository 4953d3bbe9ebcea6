import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { FOLD_HEIGHT, Fold } from './fold';

/** With a bubble's own padding, this keeps its last line out of the fold's fade. */
const CLEARANCE = SPACE.sm;

export type CardScrollerHandle = { showTop: () => void; showsEndOfWords: () => boolean };

type Props = {
  /** The view, among the children, of the unread messages and memories. */
  words: RefObject<View | null>;
  unreadCount: number;
  children: ReactNode;
  ref: Ref<CardScrollerHandle>;
};

/** Cards that give way to the rest of the screen, with a sign when there is more of them below. */
export function CardScroller({ words, unreadCount, children, ref }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const cards = useRef<View>(null);
  const depths = useRef({ wordsEnd: 0, cardsEnd: 0, window: 0, scrolled: 0 });
  const [below, setBelow] = useState<'words' | 'cards' | null>(null);
  const hides = (depth: number): boolean => depth > depths.current.scrolled + depths.current.window;

  function note(change: Partial<typeof depths.current>): void {
    const { window, wordsEnd, cardsEnd } = Object.assign(depths.current, change);
    // So much of the cards' end is only their margin.
    if (window === 0 || !hides(cardsEnd - SPACE.lg)) setBelow(null);
    else setBelow(hides(wordsEnd) ? 'words' : 'cards');
  }

  // A browser reports a view's new size, but not its new place.
  function findWords(): void {
    if (!words.current || !cards.current) note({ wordsEnd: 0 });
    else
      words.current.measureLayout(cards.current, (_x, y, _width, height) => note({ wordsEnd: y + height + CLEARANCE }));
  }

  const findNewWords = useEffectEvent(findWords);
  useEffect(() => findNewWords(), [unreadCount]);

  function readOn(): void {
    const { scrolled, window, wordsEnd } = depths.current;
    const step = Math.max(window - 2 * FOLD_HEIGHT, FOLD_HEIGHT);
    scroller.current?.scrollTo({ y: Math.min(scrolled + step, wordsEnd + CLEARANCE - window), animated: false });
  }

  useImperativeHandle(ref, () => ({
    showTop: () => depths.current.scrolled > 0 && scroller.current?.scrollTo({ y: 0, animated: false }),
    showsEndOfWords: () => depths.current.wordsEnd > 0 && !hides(depths.current.wordsEnd),
  }));

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => note({ window: nativeEvent.layout.height })}
        onScroll={({ nativeEvent }) => note({ scrolled: nativeEvent.contentOffset.y })}
      >
        <View
          ref={cards}
          style={styles.cards}
          onLayout={({ nativeEvent }) => {
            note({ cardsEnd: nativeEvent.layout.height });
            findWords();
          }}
        >
          {children}
        </View>
      </ScrollView>
      {below && <Fold unreadCount={below === 'words' ? unreadCount : 0} onReadOn={readOn} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  cards: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
