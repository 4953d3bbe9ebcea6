import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLooking } from '@/hooks/ui/use-is-looking';
import { selectArrivals } from '@/store/alerts/arrivals';
import { useAppSelector } from '@/store/hooks';

import { Banner } from './banner';

/** A photo opens over a screen that keeps its focus, so two slots can be in view. The later one is on top. */
let slotsInView: ((onTop: boolean) => void)[] = [];

function restack(slots: typeof slotsInView): void {
  slotsInView = slots;
  slots.forEach((setOnTop, index) => setOnTop(index === slots.length - 1));
}

type Props = {
  children?: ReactNode;
  /** Called before the banner's subject opens, for whatever has to get out of its way. */
  onOpen?: () => void;
};

/** A screen's title, whose place a banner takes: there it covers no control and moves nothing. */
export function BannerSlot({ children, onOpen }: Props): ReactElement {
  const looking = useIsLooking();
  const hasNews = useAppSelector((state) => selectArrivals(state).length > 0);
  const [onTop, setOnTop] = useState(false);

  useEffect(() => {
    if (!looking) return;
    restack([...slotsInView, setOnTop]);
    return () => restack(slotsInView.filter((slot) => slot !== setOnTop));
  }, [looking]);

  return (
    <View style={styles.slot}>
      {children}
      {hasNews && looking && onTop && <Banner onOpen={onOpen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', pointerEvents: 'box-none' },
});
