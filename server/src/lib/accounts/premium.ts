import { PLAN_IDS, type Plan, type PlanId } from '@couples/contract/replies';
import { addMonths } from 'date-fns/addMonths';

import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { lockAccount } from './account';

type Entitlement = { premiumUntil: number | null };

const PLAN_MONTHS: Record<PlanId, number> = { monthly: 1, yearly: 12 };

export function isPremium({ premiumUntil }: Entitlement): boolean {
  return premiumUntil !== null && premiumUntil > Date.now();
}

export function requirePremium(account: Entitlement, message: string): void {
  if (!isPremium(account)) throw new Refusal('premium_required', message);
}

export function plansOnSale({ settings }: Resources): Plan[] {
  return settings.testBilling ? PLAN_IDS.map((id) => ({ id, months: PLAN_MONTHS[id] })) : [];
}

/** A plan runs from now and never shortens another, so a retried purchase grants nothing twice. */
export async function grantTestPurchase(resources: Resources, userId: string, planId: PlanId): Promise<void> {
  const { settings, db, keys, broadcasts } = resources;
  if (!settings.testBilling) throw new Refusal('forbidden', 'Premium is not on sale here');
  await db.write(async (queries) => {
    const account = await lockAccount(queries, keys, userId);
    const premiumUntil = Math.max(account.premiumUntil ?? 0, addMonths(Date.now(), PLAN_MONTHS[planId]).getTime());
    await queries.orm.user.update({ where: { id: userId }, data: { premiumUntil } });
  });
  broadcasts.changed([userId]);
}
