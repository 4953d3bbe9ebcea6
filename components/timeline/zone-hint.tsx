import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsAwayFrom, useProfileZone } from '@/hooks/time/use-zone';
import { zoneCity } from '@/services/device/time-zones';

import { Text } from '../ui/text';

/** A story's days stay where they are while its reader travels, so it says whose clock it keeps. */
export function ZoneHint(): ReactElement | null {
  const { t } = useTranslation();
  const profileZone = useProfileZone();
  const away = useIsAwayFrom(profileZone);
  if (!away) return null;
  return (
    <Text variant="hint" tone="quiet" centered>
      {t('timeline.inZone', { place: zoneCity(profileZone) })}
    </Text>
  );
}
