import { useCallback, useMemo } from 'react';

import { reportError } from '@/services/crash-reports';
import { Draft } from '@/services/storage/draft';
import { selectOwner } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';

import { useRead } from './use-read';
import { useServices } from './use-services';

/** `draft` is what was found at mount. */
export type KeptDraft<Value> = {
  loaded: boolean;
  draft: Value | undefined;
  save: (value: Value) => void;
  clear: () => void;
};

export function useDraft<Value>(key: string): KeptDraft<Value> {
  const { storage } = useServices();
  const owner = useAppSelector(selectOwner) ?? '';
  const kept = useMemo(() => new Draft<Value>(storage.of(owner), key, reportError), [storage, owner, key]);
  const { loaded, value } = useRead(kept.read);
  return { loaded, draft: value, save: kept.save, clear: useCallback(() => kept.save(undefined), [kept]) };
}
