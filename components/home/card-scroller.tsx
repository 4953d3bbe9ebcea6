import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Gradient } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

/** So much of a card's end is only its margin. */
const MARGIN = SPACE.lg;

export type CardScrollerHandle = { showTop: () => void; hasShownLead: () => boolean };

type Props = { lead: ReactNode; children: ReactNode; ref: Ref<CardScrollerHandle> };

/** Cards that give way to the rest of the screen, with a sign when there is more of them below. */
export function CardScroller({ lead, children, ref }: Props): ReactElement {
  const { page } = useColors();
  const scroller = useRef<ScrollView>(null);
  const heights = useRef({ lead: 0, content: 0, window: 0, scrolled: 0 });
  const [moreBelow, setMoreBelow] = useState(false);
  const reaches = (depth: number): boolean => heights.current.scrolled + heights.current.window + MARGIN >= depth;

  function measure(change: Partial<typeof heights.current>): void {
    Object.assign(heights.current, change);
    setMoreBelow(!reaches(heights.current.content));
  }

  useImperativeHandle(ref, () => ({
    showTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
    hasShownLead: () => reaches(SPACE.sm + heights.current.lead),
  }));

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => measure({ window: nativeEvent.layout.height })}
        onScroll={({ nativeEvent }) => measure({ scrolled: nativeEvent.contentOffset.y })}
        onContentSizeChange={(_, content) => measure({ content })}
        contentContainerStyle={[styles.stack, styles.inset]}
      >
        <View style={styles.stack} onLayout={({ nativeEvent }) => measure({ lead: nativeEvent.layout.height })}>
          {lead}
        </View>
        {children}
      </ScrollView>
      {moreBelow && (
        <Gradient colors={[`${page}00`, page, page]} start={{ x: 0, y: 0 }} end={{ x: 0, y: 1 }} style={styles.fade}>
          <Icon name="chevron-down" tone="quiet" size={14} />
        </Gradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  stack: { gap: SPACE.sm },
  inset: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 22,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
