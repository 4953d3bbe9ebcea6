import { deleteConfirmationSchema, requestCodeSchema, verifyCodeSchema } from '@couples/contract/requests';
import * as z from 'zod';

import { deleteAccountByCode } from '../lib/accounts/deletion';
import { sendSignInCode } from '../lib/accounts/sign-in-codes';
import { networkOf } from '../middleware/caller';
import { applyStatus, toRefusal } from '../middleware/refusals';
import type { Exchange, Handlers } from './route';
import { renderSupportPage, type SupportStep } from './support-page';

const typed = z.string().max(400).catch('');
/** What was typed, to show it again beside an error. */
const formSchema = z.object({ email: typed, code: typed, confirmation: typed });
const deletionSchema = verifyCodeSchema
  .pick({ email: true, code: true })
  .extend({ confirmation: deleteConfirmationSchema });

/** Shows the next step, or this one again with what went wrong. */
function step(current: SupportStep, next: SupportStep, act: (call: Exchange) => Promise<void>): typeof act {
  return async (call) => {
    const { resources, request, response } = call;
    const page = { ...formSchema.parse(Object(request.body)), codesGoToTerminal: !resources.settings.mail };
    try {
      await act(call);
      response.send(renderSupportPage({ ...page, step: next }));
    } catch (error) {
      const refusal = toRefusal(error, request);
      applyStatus(response, refusal).send(renderSupportPage({ ...page, step: current, error: refusal.message }));
    }
  };
}

export const supportRoutes = {
  'GET /support': step('email', 'email', async () => {}),
  'POST /support/code': step('email', 'confirm', ({ resources, request }) =>
    sendSignInCode(resources, requestCodeSchema.parse(request.body).email, networkOf(resources, request)),
  ),
  'POST /support/delete': step('confirm', 'deleted', ({ resources, request }) =>
    deleteAccountByCode(resources, deletionSchema.parse(request.body), networkOf(resources, request)),
  ),
} satisfies Partial<Handlers>;
