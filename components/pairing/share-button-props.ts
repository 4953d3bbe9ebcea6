import type { StyleProp, ViewStyle } from 'react-native';

export type ShareButtonProps = {
  code: string;
  serverUrl: string;
  /** The invitation in words, with its link. */
  text: string;
  onCopyInstead: () => void;
  style: StyleProp<ViewStyle>;
};
