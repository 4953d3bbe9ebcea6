import { useEffect, useState } from 'react';

import { pairingCodeSchema } from '@/contract/invitation';
import { forgetOpenedLink, watchOpenedLinks } from '@/services/invitations/opened-link';

/** The code of the invitation link that opened the app. It is kept through sign-in, until the user is paired. */
export function useInvitedCode(paired: boolean): string | undefined {
  const [code, setCode] = useState<string>();
  if (paired && code) setCode(undefined);

  useEffect(
    () =>
      watchOpenedLinks((url) => {
        if (url.includes('/join')) setCode(pairingCodeSchema.safeParse(url).data);
      }),
    [],
  );
  useEffect(() => {
    if (paired) forgetOpenedLink();
  }, [paired]);

  return code;
}
