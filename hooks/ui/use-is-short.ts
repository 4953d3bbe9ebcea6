import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 760;

/** True on small phones, and on others with large text: layouts then give up their air before their content. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < ROOMY_HEIGHT;
}
