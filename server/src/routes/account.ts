import { purchaseSchema, saveStatusSchema, updateMeSchema } from '@couples/contract/requests';

import { deleteAccount } from '../lib/accounts/deletion';
import { grantTestPurchase, plansOnSale } from '../lib/accounts/premium';
import { updateProfile } from '../lib/accounts/profile';
import { listSavedStatuses, removeSavedStatus, saveStatus } from '../lib/accounts/saved-statuses';
import { loadMe } from '../lib/space/overview';
import { userRoute, type Route } from './route';

export const accountRoutes: Route[] = [
  userRoute('get', '/me', ({ resources, userId }) => loadMe(resources, userId)),
  userRoute('put', '/me', async ({ resources, userId, request }) => {
    await updateProfile(resources, userId, updateMeSchema.parse(request.body));
    return loadMe(resources, userId);
  }),
  userRoute('delete', '/me', ({ resources, userId }) => deleteAccount(resources, userId)),

  userRoute('get', '/saved-statuses', async ({ resources, userId }) => ({
    items: await listSavedStatuses(resources, userId),
  })),
  userRoute('post', '/saved-statuses', ({ resources, userId, request }) =>
    saveStatus(resources, userId, saveStatusSchema.parse(request.body)),
  ),
  userRoute('delete', '/saved-statuses/:id', ({ resources, userId, request }) =>
    removeSavedStatus(resources, userId, request.params.id),
  ),

  userRoute('get', '/billing/plans', ({ resources }) => ({ plans: plansOnSale(resources) })),
  userRoute('post', '/billing/test-purchase', async ({ resources, userId, request }) => {
    await grantTestPurchase(resources, userId, purchaseSchema.parse(request.body).planId);
    return loadMe(resources, userId);
  }),
];
