import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { offsetMs } from '@/contract/zones';
import { useNow } from '@/hooks/time/use-now';
import { useProfileZone, useTimeZone } from '@/hooks/time/use-zone';
import { zoneCity } from '@/services/device/time-zones';

import { Text } from '../ui/text';

/** A story's days stay where they are while its reader travels, so it says whose clock it keeps. */
export function ZoneHint(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const [profileZone, deviceZone] = [useProfileZone(), useTimeZone()];
  if (offsetMs(now, profileZone) === offsetMs(now, deviceZone)) return null;
  return (
    <Text variant="hint" tone="quiet" centered>
      {t('timeline.inZone', { place: zoneCity(profileZone) })}
    </Text>
  );
}
