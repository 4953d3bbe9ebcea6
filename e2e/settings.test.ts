import { expect, test } from './support/fixtures';
import { alert, button, field, heading, openTab, row, signInWithCode, tapButton } from './support/steps';
import { holdRequests, openSetting } from './support/story';

test('Acceptance check 11, Account deletion: A starts again at Profile setup, and B sees "Former partner"', async ({
  server,
  couple: { ana, ben },
}) => {
  await openTab(ana.page, 'Settings');
  await row(ana.page, 'Delete account').click();
  await field(ana.page, 'Type DELETE to confirm').fill('DELET');
  await button(ana.page, 'Delete my account').click();
  await expect(alert(ana.page, 'Type DELETE to confirm')).toBeVisible();
  await field(ana.page, 'Type DELETE to confirm').fill('DELETE');
  await button(ana.page, 'Delete my account').click();

  await expect(alert(ana.page, 'Your account has been deleted')).toBeVisible();
  await expect(row(ben.page, 'Former partner')).toBeVisible();
  await expect(ben.page.getByText('Ana', { exact: true })).toHaveCount(0);
  await button(ana.page, 'Continue').click();
  await signInWithCode(ana.page, server, ana.person.email);
  await expect(field(ana.page, 'Display name')).toHaveValue('');
});

test('the support page opens from Settings, and deletes an account without the app', async ({
  server,
  couple: { ana, ben },
}) => {
  await openTab(ana.page, 'Settings');
  await row(ana.page, 'Support').click();
  await expect(ana.page).toHaveURL(`${server.url}/support`);

  await ana.page.getByLabel(/e-mail/i).fill(ana.person.email);
  await ana.page.getByRole('button', { name: /code/i }).click();
  await ana.page.getByLabel(/DELETE/).fill('DELETE');
  await ana.page.getByLabel(/code/i).fill(await server.codeFor(ana.person.email));
  await ana.page.getByRole('button', { name: /delete/i }).click();

  await expect(row(ben.page, 'Former partner')).toBeVisible();
  expect((await ana.person.call('GET', '/me')).status).toBe(401);
});

test('a profile edit asks before it is dropped, and reaches the partner once saved', async ({
  couple: { ana, ben },
}) => {
  await openTab(ana.page, 'Settings');
  await row(ana.page, 'Profile').click();
  await field(ana.page, 'Display name').fill('Anita');
  await button(ana.page, 'Back').click();
  await button(ana.page, 'Keep editing').click();
  await button(ana.page, 'Save').click();

  await expect(row(ana.page, 'Profile')).toContainText('Anita');
  await expect(heading(ben.page, 'Anita')).toBeVisible();

  await row(ana.page, 'Profile').click();
  await field(ana.page, 'Display name').fill('Nobody');
  await button(ana.page, 'Back').click();
  await button(ana.page, 'Discard').click();
  await expect(row(ana.page, 'Profile')).toContainText('Anita');
});

test('a save that fails after its edit was discarded offers no Retry', async ({ people, openPhone }) => {
  const page = await openPhone(people.ana);
  await openSetting(page, 'Profile');
  await page.route('**/me', (route) => route.abort());
  const fail = await holdRequests(page, /\/me$/);
  await field(page, 'Display name').fill('Nobody');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(row(page, 'Profile')).toBeVisible();
  fail();

  await expect(alert(page, "Can't reach the server")).toBeVisible();
  expect(await button(page, 'Retry').count()).toBe(0);
});

test('a slow save closes its own screen, not the one that a banner has opened over it', async ({
  people: { ana, ben },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await openSetting(page, 'Profile');
  const deliver = await holdRequests(page, /\/me$/);
  await field(page, 'Display name').fill('Anita');
  await button(page, 'Save').click();
  await ben.post('/messages', { text: 'Are you up?' });
  await alert(page, 'Are you up?').click();
  await expect(field(page, 'Message')).toBeVisible();
  await Promise.all([page.waitForResponse('**/me'), deliver()]);

  await field(page, 'Message').pressSequentially('Just about');
  await button(page, 'Send').click();
  await expect(row(page, 'Profile')).toContainText('Anita');
});

test('a password that is saved after the user has gone on closes no other screen', async ({
  server,
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await openSetting(page, 'Password');
  await button(page, 'Send code').press('Enter');
  await field(page, 'New password').fill('a long way round');
  await field(page, 'Code').fill(await server.codeFor(ana.email));
  const deliver = await holdRequests(page, /verify-code/);
  await button(page, 'Save password').click();
  await button(page, 'Back').click();
  await row(page, 'Profile').click();
  deliver();

  await expect(alert(page, 'Password saved')).toBeVisible();
  await expect(field(page, 'Display name')).toBeVisible();
});

test('two devices that edit different fields of the profile keep both edits', async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await openTab(page, 'Settings');
  await row(page, 'Profile').click();
  await field(page, 'Display name').fill('Anabela');
  await ana.ok('PUT', '/me', { avatarEmoji: '🦊', timeZone: 'Europe/Oslo' });
  await button(page, 'Save').click();
  await expect(row(page, 'Profile')).toContainText('Anabela');
  expect((await ana.me()).user).toMatchObject({ displayName: 'Anabela', avatarEmoji: '🦊', timeZone: 'Europe/Oslo' });
});

test('the notification toggle is saved, and springs back when it cannot be', async ({ people, openPhone }) => {
  const page = await openPhone(people.ana);
  await openTab(page, 'Settings');
  await expect(page.getByText('Once it is closed, taps wait')).toBeVisible();
  const toggle = page.getByRole('switch', { name: 'Notifications' });
  await page.route('**/me', (route) => route.abort());
  await toggle.click();
  await expect(alert(page, "Can't reach the server")).toBeVisible();
  await expect(toggle).toBeChecked();

  await page.unroute('**/me');
  await button(page, 'Retry').click();
  await expect(toggle).not.toBeChecked();
  await expect.poll(async () => (await people.ana.me()).user.notificationsOn).toBe(false);
});

test('a device tells of a new sign-in, and can sign the others out at once', async ({ people, openPhone }) => {
  const page = await openPhone(people.ana);
  const lost = await openPhone(people.ana);
  await openTab(page, 'Settings');
  await expect(page.getByRole('status').filter({ hasText: /^New sign-in: Chrome, Linux, today/ })).toBeVisible();
  await expect(lost.getByText('New sign-in')).toHaveCount(0);
  await button(page, 'Review').click();
  await button(page, 'Sign out Unnamed device').click();
  await expect(button(page, 'Sign out Unnamed device')).toBeHidden();
  await expect(tapButton(lost)).toBeVisible();

  await button(page, 'Sign out all other devices').click();
  await expect(page.getByText('You are signed in nowhere else')).toBeVisible();
  await expect(lost.getByText('You were signed out')).toBeVisible();
});

test('signing out warns about waiting taps, leaves nothing to come back to, and revokes the token later', async ({
  people,
  openPhoneOnTrain,
}) => {
  const { page, network } = await openPhoneOnTrain(people.ana);
  await openTab(page, 'Settings');
  await expect(row(page, 'Sign out')).toBeVisible();
  await network.cut();
  await openTab(page, 'Home');
  await tapButton(page).click({ clickCount: 2 });
  await openTab(page, 'Settings');
  await row(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText("2 taps or entries haven't been sent yet");
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue')).toBeVisible();

  await network.restore();
  await page.reload();
  await expect(button(page, 'Continue')).toBeVisible();
  expect((await people.ana.me()).couple?.lastTap).toBeNull();
  await expect.poll(async () => (await people.ana.ok('GET', '/devices')).items).toHaveLength(1);
});
