import { deleteAccount } from '../lib/accounts/deletion';
import { grantTestPurchase, plansOnSale } from '../lib/accounts/premium';
import { updateProfile } from '../lib/accounts/profile';
import { listSavedStatuses, removeSavedStatus, saveStatus } from '../lib/accounts/saved-statuses';
import { loadMe } from '../lib/space/overview';
import type { Handlers } from './route';

export const accountRoutes = {
  'GET /me': ({ resources, userId }) => loadMe(resources, userId),
  'PUT /me': async ({ resources, userId, body }) => {
    await updateProfile(resources, userId, body);
    return loadMe(resources, userId);
  },
  'DELETE /me': ({ resources, userId }) => deleteAccount(resources, userId),

  'GET /saved-statuses': async ({ resources, userId }) => ({ items: await listSavedStatuses(resources, userId) }),
  'POST /saved-statuses': ({ resources, userId, body }) => saveStatus(resources, userId, body),
  'DELETE /saved-statuses/:id': ({ resources, userId, id }) => removeSavedStatus(resources, userId, id),

  'GET /billing/plans': ({ resources }) => ({ plans: plansOnSale(resources) }),
  'POST /billing/test-purchase': async ({ resources, userId, body }) => {
    await grantTestPurchase(resources, userId, body.planId);
    return loadMe(resources, userId);
  },
} satisfies Partial<Handlers>;
