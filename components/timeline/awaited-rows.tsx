import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LoadingState } from '../ui/states';

/** The device answers sooner than this, and a spinner would only flash. */
const PATIENCE_MS = 400;

/** Holds a screen's room for rows that are being read, so that the list keeps its place. */
export function AwaitedRows(): ReactElement {
  const { height } = useWindowDimensions();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={{ height }}>
      <View>{slow && <LoadingState />}</View>
    </View>
  );
}
