import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { daySpanAt } from '@/contract/days';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { formatInstant } from '@/hooks/time/use-dates';
import { useNow } from '@/hooks/time/use-now';
import { useProfileZone, useTimeZone } from '@/hooks/time/use-zone';
import { zoneCity } from '@/services/device/time-zones';
import { selectCouple } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';

/** When the couple's day ends for each of them, or will once they have paired. */
export function DayEnds({ joining = false }: { joining?: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = usePartnerName();
  const couple = useAppSelector(selectCouple);
  const profileZone = useProfileZone();
  const coupleZone = couple?.timeZone ?? profileZone;
  const { end } = daySpanAt(useNow(), coupleZone);
  const time = formatInstant(end, 'time', useTimeZone());

  function describe(): string {
    if (couple) {
      const theirTime = formatInstant(end, 'time', couple.partner.timeZone);
      return t(time === theirTime ? 'streak.dayEnds.same' : 'streak.dayEnds.apart', { time, theirTime, name });
    }
    if (joining) return t('streak.dayEnds.joining');
    const away = time !== formatInstant(end, 'time', coupleZone);
    return t(away ? 'streak.dayEnds.invitingAway' : 'streak.dayEnds.inviting', { place: zoneCity(coupleZone), time });
  }

  return (
    <Text variant="hint" tone="quiet" centered>
      {describe()}
    </Text>
  );
}
