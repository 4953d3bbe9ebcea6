import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';

export function useIsPremium(): boolean {
  return useAppSelector((state) => selectUser(state)?.isPremium ?? false);
}
