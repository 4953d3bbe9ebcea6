import { useAppSelector } from '@/store/hooks';
import { selectCouple } from '@/store/account/session';

/** For screens that exist only while paired. The navigator closes them when the couple changes. */
export function useCoupleId(): string {
  return useAppSelector((state) => selectCouple(state)?.id ?? '');
}
