import { deleteConfirmationSchema, requestCodeSchema, verifyCodeSchema } from '@couples/contract/requests';
import * as z from 'zod';

import { deleteAccountByCode } from '../lib/accounts/deletion';
import { sendCode } from '../lib/accounts/sign-in-codes';
import { networkOf } from '../middleware/caller';
import { applyStatus, toRefusal } from '../middleware/refusals';
import { requireOpenToCaller } from './auth';
import type { Exchange, Handlers } from './route';
import { renderSupportPage, type SupportStep } from './support-page';

const typed = z.string().max(400).catch('');
/** What was typed, to show it again beside an error. */
const formSchema = z.object({ email: typed, code: typed, confirmation: typed });
const deletionSchema = verifyCodeSchema
  .pick({ email: true, code: true })
  .extend({ confirmation: deleteConfirmationSchema });

/** Shows the step that `act` names, or this one again with what went wrong. */
function step(current: SupportStep, act: (call: Exchange) => Promise<SupportStep>): (call: Exchange) => Promise<void> {
  return async (call) => {
    const { resources, request, response } = call;
    const page = { ...formSchema.parse(Object(request.body)), codesGoToTerminal: !resources.settings.mail };
    try {
      response.send(renderSupportPage({ ...page, step: await act(call) }));
    } catch (error) {
      const refusal = toRefusal(error, request);
      applyStatus(response, refusal).send(renderSupportPage({ ...page, step: current, error: refusal.message }));
    }
  };
}

export const supportRoutes = {
  'GET /support': step('email', async () => 'email'),
  'POST /support/code': step('email', async ({ resources, request }) => {
    requireOpenToCaller(resources, request);
    await sendCode(
      resources,
      { ...requestCodeSchema.parse(request.body), purpose: 'deletion' },
      networkOf(resources, request),
    );
    return 'confirm';
  }),
  'POST /support/delete': step('confirm', ({ resources, request }) =>
    deleteAccountByCode(resources, deletionSchema.parse(request.body), networkOf(resources, request)),
  ),
} satisfies Partial<Handlers>;
