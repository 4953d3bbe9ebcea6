import { DAY_MS } from '@/contract/days';
import { signUp } from '@/test/support/person';

import { expect, test } from './support/fixtures';
import {
  alert,
  button,
  enterPairingCode,
  field,
  heading,
  openTab,
  row,
  signInWithCode,
  streakOf,
  tapButton,
} from './support/steps';
import { newPairingCode } from './support/set-up';

test('Acceptance check 1, Pairing: B enters the code of A, and both show Home with the other name', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(async (name) => openPhone(await signUp(server, { name }))));
  await enterPairingCode(ben!, await ana!.getByTestId('pairing-code').innerText());

  await expect(heading(ana!, 'Ben')).toBeVisible();
  await expect(heading(ben!, 'Ana')).toBeVisible();
  await expect(tapButton(ana!)).toBeVisible();
});

test('Acceptance check 2, Used code: a redeemed code shows "Code already used"', async ({ server, openPhone }) => {
  const code = await newPairingCode(await signUp(server));
  await (await signUp(server)).call('POST', '/pairing/join', { code });
  const page = await openPhone(await signUp(server));

  await enterPairingCode(page, code);
  await expect(alert(page, 'Code already used')).toBeVisible();
  await expect(field(page, "Partner's code")).toHaveValue(code);
});

test('a replaced, own or expired code is refused in the words of each', async ({ server, openPhone }) => {
  const theirs = await newPairingCode(await signUp(server));
  const page = await openPhone(await signUp(server));
  const shown = page.getByTestId('pairing-code');
  const first = await shown.innerText();
  await expect(page.getByRole('timer')).toHaveText(/^Expires in 2[34]:\d\d:\d\d$/);
  await page.reload();
  await expect(shown).toHaveText(first);
  await button(page, 'Regenerate').click();
  await expect(shown).not.toHaveText(first);

  await enterPairingCode(page, await shown.innerText());
  await expect(alert(page, 'That is your own code')).toBeVisible();
  await enterPairingCode(page, first);
  await expect(alert(page, 'Code not found')).toBeVisible();
  await server.advanceClock(DAY_MS + 1000);
  await enterPairingCode(page, theirs);
  await expect(alert(page, 'Code expired')).toBeVisible();
});

const AS_TYPED = {
  'in lower case with a dash': (code: string) => `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase(),
  'with 0 for O and 1 for I': (code: string) => code.replaceAll('O', '0').replaceAll('I', '1'),
};

for (const [how, retype] of Object.entries(AS_TYPED)) {
  test(`Pasted codes: a pairing code ${how}`, async ({ server, openPhone }) => {
    let code = '';
    while (!/[OI]/.test(code)) code = await newPairingCode(await signUp(server, { name: 'Ana' }));
    const page = await openPhone(await signUp(server));
    await enterPairingCode(page, retype(code));
    await expect(heading(page, 'Ana')).toBeVisible();
  });
}

test('Pasted codes: the whole invitation, as Copy and Share give it', async ({ server, openPhone }) => {
  const ana = await openPhone(await signUp(server, { name: 'Ana' }));
  await ana.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => ana.evaluate(() => navigator.clipboard.readText());
  const code = await ana.getByTestId('pairing-code').innerText();
  await button(ana, 'Copy').click();
  await expect.poll(clipboard).toContain(`${server.url}/join#${code}`);
  const invitation = await clipboard();

  await ana.evaluate(() => (navigator.share = async (data) => void (document.title = data?.text ?? '')) && null);
  await button(ana, 'Share').click();
  await expect(ana).toHaveTitle(invitation);

  const ben = await openPhone(await signUp(server));
  await enterPairingCode(ben, invitation);
  await expect(heading(ben, 'Ana')).toBeVisible();
});

test('an invitation link survives sign-in and fills in "Enter code", but never joins by itself', async ({
  server,
  openPhone,
}) => {
  const ana = await signUp(server, { name: 'Ana' });
  const code = await newPairingCode(ana);
  const page = await openPhone(undefined, { path: `/join#${code}` });
  await expect(heading(page, "You're invited")).toBeVisible();
  await button(page, 'Continue').click();
  await signInWithCode(page, server, 'ben@example.com');
  await page.reload();
  await field(page, 'Display name').fill('Ben');
  await button(page, 'Continue').click();

  await expect(field(page, "Partner's code")).toHaveValue(code);
  await openTab(page, 'My code');
  await expect(page.getByTestId('pairing-code')).toBeVisible();
  expect((await ana.me()).couple).toBeNull();

  await openTab(page, 'Enter code');
  await button(page, 'Join').click();
  await expect(heading(page, 'Ana')).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/`);
});

test('unpairing asks first, closes Home for both, and leaves a past space that a new pairing does not share', async ({
  server,
  couple: { ana, ben },
}) => {
  await tapButton(ana.page).click();
  await tapButton(ben.page).click();
  await expect(streakOf(ana.page, 1)).toBeVisible();
  await openTab(ana.page, 'Settings');
  await row(ana.page, 'Unpair').click();
  await button(ana.page, 'Unpair').click();
  await expect(alert(ana.page, 'Type UNPAIR to confirm')).toBeVisible();
  expect((await ana.person.me()).couple).not.toBeNull();
  await field(ana.page, 'Type UNPAIR to confirm').fill('UNPAIR');
  await button(ana.page, 'Unpair').click();

  await expect(ben.page.getByText(/^Ana unpaired on/)).toBeVisible();
  await expect(ben.page.getByTestId('pairing-code')).toHaveCount(0);
  await expect(row(ana.page, 'Ben')).toContainText('Read-only until');
  await row(ben.page, 'Ana').click();
  await expect(ben.page.getByText('Thinking of you')).toHaveCount(2);

  await enterPairingCode(ana.page, await newPairingCode(await signUp(server, { name: 'Cleo' })));
  await expect(heading(ana.page, 'Cleo')).toBeVisible();
  await expect(streakOf(ana.page, 0)).toBeVisible();
  await openTab(ana.page, 'Settings');
  await expect(row(ana.page, 'Ben')).toContainText('Read-only until');
});
