import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Me } from '@/contract/records';
import type { Plan, PlanId } from '@/contract/replies';
import { createLocalBilling, type BillingService } from '@/services/api/billing';
import { isUnanswered } from '@/services/api/problem';

import { applyMe } from './account';
import { api, attempt, servicesOf } from '../api';

type Entitlement = { isPremium: boolean };

function billingOf(queryApi: BaseQueryApi): BillingService {
  return createLocalBilling(servicesOf(queryApi).http);
}

async function adopt(answer: Promise<Me>, { dispatch }: BaseQueryApi): Promise<Entitlement> {
  const me = await answer;
  dispatch(applyMe(me));
  return { isPremium: me.user.isPremium };
}

/** After a lost reply, the account itself says what happened. Null if that can't be had either. */
async function purchase(planId: PlanId, queryApi: BaseQueryApi): Promise<Entitlement | null> {
  const billing = billingOf(queryApi);
  try {
    return await adopt(billing.purchase(planId), queryApi);
  } catch (error) {
    if (!isUnanswered(error)) throw error;
    const entitlement = await adopt(billing.currentEntitlement(), queryApi).catch(() => null);
    if (entitlement?.isPremium === false) throw error;
    return entitlement;
  }
}

export const { usePlansQuery, usePurchaseMutation, useRestorePurchasesMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    plans: build.query<Plan[], void>({
      queryFn: (_, queryApi) => attempt(() => billingOf(queryApi).getPlans()),
      providesTags: ['Config'],
    }),
    purchase: build.mutation<Entitlement | null, PlanId>({
      queryFn: (planId, queryApi) => attempt(() => purchase(planId, queryApi)),
    }),
    restorePurchases: build.mutation<Entitlement, void>({
      queryFn: (_, queryApi) => attempt(() => adopt(billingOf(queryApi).restore(), queryApi)),
    }),
  }),
});
