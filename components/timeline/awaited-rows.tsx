import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Holds a screen's room for rows that are yet to come, so that the list keeps its place. */
export function AwaitedRows({ children }: { children?: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={{ height }}>
      <View>{children}</View>
    </View>
  );
}
