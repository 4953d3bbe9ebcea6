import { t } from 'i18next';

import type { Milestone, TapKind } from '@/contract/records';

import type { News } from '../sync/inbox';

/** `count` taps or messages, named after the newest. */
export type PartnerArrival =
  | { id: string; type: 'tap'; kind: TapKind; count: number }
  | { id: string; type: 'message'; text: string; count: number };

export type Arrival = PartnerArrival | { id: string; type: 'milestone'; milestone: Milestone };

export function arrivalOf({ items, count }: News): PartnerArrival {
  const newest = items[items.length - 1];
  if (!newest) throw new Error('News is never empty');
  const summary = { id: newest.id, count };
  return 'kind' in newest
    ? { ...summary, type: 'tap', kind: newest.kind }
    : { ...summary, type: 'message', text: newest.text };
}

/** Who sent what, and never a message's text: it is fit for the lock screen. */
export function headlineOf(arrival: PartnerArrival, partnerName: string | null): string {
  const values = { name: partnerName ?? t('alerts.partner'), count: arrival.count };
  if (arrival.type === 'message') return t(arrival.count > 1 ? 'alerts.messages' : 'alerts.message', values);
  return t(arrival.count > 1 ? 'alerts.taps' : `alerts.tap.${arrival.kind}`, values);
}
