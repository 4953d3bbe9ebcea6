import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pending } from '@/services/sync/entry';
import { useAppSelector } from '@/store/hooks';
import { selectRecentMessages } from '@/store/space/space';

import { useToast } from '../ui/use-toast';

/** A message that is refused or still queued. "Message sent" is said only once the server has one that waited. */
export function useUnsentMessage(): Pending | undefined {
  const { t } = useTranslation();
  const showToast = useToast();
  const messages = useAppSelector(selectRecentMessages);
  const waited = useRef<string[]>([]);

  useEffect(() => {
    if (messages.some(({ key, pending }) => !pending && waited.current.includes(key))) {
      showToast({ message: t('home.composer.sent') });
    }
    waited.current = messages.filter(({ pending }) => pending).map(({ key }) => key);
  }, [messages, showToast, t]);

  const unsent = messages.flatMap(({ pending }) => pending ?? []);
  return unsent.find(({ state }) => state === 'refused') ?? unsent[0];
}
