import { purchaseSchema, saveStatusSchema, updateMeSchema } from '@couples/contract/requests';

import { deleteAccount } from '../lib/accounts/deletion';
import { grantTestPurchase, plansOnSale } from '../lib/accounts/premium';
import { updateProfile } from '../lib/accounts/profile';
import { listSavedStatuses, removeSavedStatus, saveStatus } from '../lib/accounts/saved-statuses';
import { loadMe } from '../lib/space/overview';
import { userRoute, type Route } from './route';

export const accountRoutes: Route[] = [
  userRoute('get', '/me', ({ services, userId }) => loadMe(services, userId)),
  userRoute('put', '/me', async ({ services, userId, request }) => {
    await updateProfile(services, userId, updateMeSchema.parse(request.body));
    return loadMe(services, userId);
  }),
  userRoute('delete', '/me', ({ services, userId }) => deleteAccount(services, userId)),

  userRoute('get', '/saved-statuses', async ({ services, userId }) => ({
    items: await listSavedStatuses(services, userId),
  })),
  userRoute('post', '/saved-statuses', ({ services, userId, request }) =>
    saveStatus(services, userId, saveStatusSchema.parse(request.body)),
  ),
  userRoute('delete', '/saved-statuses/:id', ({ services, userId, request }) =>
    removeSavedStatus(services, userId, request.params.id),
  ),

  userRoute('get', '/billing/plans', ({ services }) => ({ plans: plansOnSale(services) })),
  userRoute('post', '/billing/test-purchase', async ({ services, userId, request }) => {
    await grantTestPurchase(services, userId, purchaseSchema.parse(request.body).planId);
    return loadMe(services, userId);
  }),
];
