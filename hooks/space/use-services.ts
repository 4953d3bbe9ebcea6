import type { Services } from '@/services/create-services';
import type { Replica } from '@/services/sync/replica';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, services) => services);
}

/** The current space, or null for a past one. It changes only together with the store's owner. */
export function useReplica(pastCoupleId?: string): Replica | null {
  const { sync } = useServices();
  return useAppSelector(() => (pastCoupleId ? null : sync.replica));
}
