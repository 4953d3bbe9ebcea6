import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useAttempt } from '@/hooks/forms/use-problem';
import { useIsAwayFrom, useProfileZone, useTimeZone } from '@/hooks/time/use-zone';
import { zoneCity } from '@/services/device/time-zones';
import { ownerValue } from '@/services/storage/kept';
import { useUpdateMeMutation } from '@/store/account/account-api';
import { useAppDispatch } from '@/store/hooks';
import { keep, readKept } from '@/store/kept';

const DECLINED_ZONE = ownerValue<string>('declinedZone');

function Offer({ profileZone }: { profileZone: string }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [updateMe] = useUpdateMeMutation();
  const timeZone = useTimeZone();
  // Taken as declined until the device has said, so that it never shows for a moment only.
  const [declined, setDeclined] = useState<string | undefined>(timeZone);
  useEffect(() => void dispatch(readKept(DECLINED_ZONE)).then(setDeclined), [dispatch]);
  if (declined === timeZone) return null;

  function accept(): void {
    void attempt(() => updateMe({ timeZone }).unwrap());
  }

  function decline(): void {
    setDeclined(timeZone);
    void dispatch(keep(DECLINED_ZONE, timeZone));
  }

  return (
    <Notice
      icon="earth"
      tone="blue"
      message={t('streak.zoneOffer.message', { place: zoneCity(timeZone), profilePlace: zoneCity(profileZone) })}
      action={{ label: t('streak.zoneOffer.action'), onPress: accept }}
      onDismiss={decline}
    />
  );
}

/** Offers to move the profile to the zone that the device is in, until the user declines that zone. */
export function ZoneOffer(): ReactElement | null {
  const profileZone = useProfileZone();
  return useIsAwayFrom(profileZone) ? <Offer profileZone={profileZone} /> : null;
}
