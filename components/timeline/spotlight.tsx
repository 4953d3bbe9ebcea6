import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

/** A band behind the row that has just been brought into view. */
export function Spotlight({ onLaidOut }: { onLaidOut: (row: View) => void }): ReactElement {
  const band = useRef<View>(null);
  return <View ref={band} onLayout={() => band.current && onLaidOut(band.current)} style={useStyles().band} />;
}

const useStyles = themedStyles((colors) => ({
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACE.lg,
    right: -SPACE.lg,
    backgroundColor: colors.blueWash,
    opacity: 0.7,
  },
}));
