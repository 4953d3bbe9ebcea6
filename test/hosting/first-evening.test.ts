import { MINUTE_MS } from '../../contract/days';
import { button, enterPairingCode, field, streakOf, tapButton, tapState } from '../../e2e/support/steps';
import { untilInstalled } from '../../e2e/support/worker';
import { Person } from '../support/person';
import { until } from '../support/wait';
import { ANA, BEN, expect, test } from './fixtures';

async function signUpInBrowser(browser, { url, server, inbox }, email, name) {
  const context = await browser.newContext({ permissions: ['notifications'] });
  const page = await context.newPage();
  await page.goto(url);
  await button(page, 'Continue').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  const mail = await until(() => inbox.shift(), 'a code by mail');
  expect(mail.to).toEqual([email]);
  await field(page, 'Code').fill(/Your code is (\d+)/.exec(mail.raw)[1]);
  const [reply] = await Promise.all([page.waitForResponse('**/auth/verify-code'), button(page, 'Sign in').click()]);
  await field(page, 'Display name').fill(name);
  await button(page, 'Continue').click();
  return { context, page, person: new Person(server, email, (await reply.json()).token) };
}

test('from setup, through Caddy, two browsers tap, one reopens offline, and an absent partner gets one mail', async ({
  host,
  browser,
}) => {
  const { server, inbox, url } = host;
  await server.start();
  const caddy = await host.startCaddy();
  expect(await host.check()).toEqual({ status: 0, fixes: [] });
  expect(inbox.splice(0)).toMatchObject([{ to: [ANA] }]);

  const ana = await signUpInBrowser(browser, host, ANA, 'Anabela');
  const ben = await signUpInBrowser(browser, host, BEN, 'Benedict');
  await enterPairingCode(ben.page, await ana.page.getByTestId('pairing-code').innerText());
  for (const { page } of [ana, ben]) {
    await tapButton(page).click();
    await expect(tapState(page)).toContainText('Delivered');
  }
  await expect(streakOf(ana.page, 1)).toBeVisible();
  await ben.person.ok('PUT', '/me', { mailAlerts: true });
  await ben.context.close();

  await untilInstalled(ana.page);
  await ana.page.close();
  // Chromium's offline switch alone would leave the service worker its network.
  await caddy.kill();
  await ana.context.setOffline(true);
  const reopened = await ana.context.newPage();
  await reopened.goto(url);
  await tapButton(reopened).click();
  await expect(tapState(reopened)).toContainText(/queued/i);
  await caddy.start();
  await ana.context.setOffline(false);
  await expect(tapState(reopened)).toContainText('Sent');

  expect(inbox).toEqual([]);
  await server.advanceClock(3 * MINUTE_MS);
  await until(() => inbox.length > 0, 'the alert');
  await server.stop();
  expect(inbox).toEqual([{ to: [BEN], raw: expect.stringContaining(url) }]);
  expect(inbox[0].raw).not.toMatch(/Anabela|Benedict|Thinking of you/);
  await ana.context.close();
});
