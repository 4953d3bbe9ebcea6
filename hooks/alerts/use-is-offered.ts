import { selectDismissedOffers, type Offer } from '@/store/alerts/notifications';
import { useAppSelector } from '@/store/hooks';

export function useIsOffered(offer: Offer): boolean {
  return useAppSelector((state) => selectDismissedOffers(state)?.includes(offer) === false);
}
