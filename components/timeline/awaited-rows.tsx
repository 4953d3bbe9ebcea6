import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LoadingState } from '../ui/states';

/** Holds a screen's room for rows that are yet to come, so that the list keeps its place. */
export function AwaitedRows({ slow }: { slow?: boolean }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={{ height }}>
      <View>{slow && <LoadingState />}</View>
    </View>
  );
}
