import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/ui/use-announcement';

import { Text } from './text';

/** An inline error, read out when it appears. */
export function ErrorText({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="hint" tone="danger">
      {message}
    </Text>
  );
}
