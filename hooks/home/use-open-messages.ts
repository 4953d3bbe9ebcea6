import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '@/store/hooks';
import { selectUnread } from '@/store/space/space';

export const MESSAGES_IN_COMPOSER = 5;

/** Opens the unread messages where all of them can be read: in the composer if they fit, else on the timeline. */
export function useOpenMessages(): () => void {
  const navigation = useNavigation();
  const fit = useAppSelector((state) => selectUnread(state).messageCount <= MESSAGES_IN_COMPOSER);
  return () => {
    if (fit) navigation.navigate('MessageComposer');
    else navigation.navigate('Tabs', { screen: 'Timeline' }, { pop: true });
  };
}
