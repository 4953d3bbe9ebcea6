import { signUp } from '@/test/support/person';

import { expect, test } from './support/fixtures';
import { alert, button, field, heading, row, signInWithCode } from './support/steps';

test('E-mail and Pasted codes: a padded, capitalised address and a spaced code reach the one account', async ({
  server,
  openPhone,
}) => {
  await signUp(server, { name: 'Ana', email: 'ana@example.com' });
  const page = await openPhone();
  await button(page, 'Continue').click();
  await field(page, 'E-mail').fill(' Ana@Example.COM ');
  await button(page, 'Send code').click();
  await expect(page.getByText('The code for ana@example.com is printed in the terminal')).toBeVisible();

  const code = await server.codeFor('ana@example.com');
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Pairing')).toBeVisible();
});

test('a bad address and a wrong code show inline, and keep what was typed', async ({ server, openPhone }) => {
  const page = await openPhone();
  await button(page, 'Continue').click();
  await field(page, 'E-mail').fill('ana@example');
  await button(page, 'Send code').click();
  await expect(alert(page, 'Enter an e-mail address')).toBeVisible();
  await field(page, 'E-mail').pressSequentially('.com');
  await field(page, 'E-mail').press('Enter');
  await expect(field(page, 'Code')).toBeFocused();

  const wrong = (await server.codeFor('ana@example.com')) === '111111' ? '222222' : '111111';
  await field(page, 'Code').fill(wrong);
  await button(page, 'Sign in').click();
  await expect(alert(page, /code/i)).toBeVisible();
  await expect(field(page, 'Code')).toHaveValue(wrong);

  await button(page, 'Use another e-mail').click();
  await expect(field(page, 'E-mail')).toHaveValue('ana@example.com');
});

test('an unreachable server gives a toast whose Retry sends what the form holds by then', async ({ openPhone }) => {
  const page = await openPhone();
  await button(page, 'Continue').click();
  await page.context().setOffline(true);
  await field(page, 'E-mail').fill('typo@example.com');
  await button(page, 'Send code').click();
  await expect(alert(page, "Can't reach the server")).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('typo@example.com');

  await field(page, 'E-mail').fill('ana@example.com');
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(page.getByText('The code for ana@example.com')).toBeVisible();
});

test('a password is chosen in Settings, signs in, and is reset from Sign-in', async ({ server, openPhone }) => {
  const ana = await signUp(server, { name: 'Ana' });
  const first = await openPhone(ana);
  await button(first, 'Settings').click();
  await row(first, 'Password').click();
  await button(first, 'Send code').click();
  await field(first, 'New password').fill('short');
  await field(first, 'Code').fill(await server.codeFor(ana.email));
  await button(first, 'Save password').click();
  await expect(alert(first, 'Use at least 8 characters')).toBeVisible();
  await field(first, 'New password').fill('a long way round');
  await button(first, 'Save password').click();
  await expect(row(first, 'Password')).toContainText('Change your password');

  const second = await openPhone();
  await button(second, 'Continue').click();
  await button(second, 'Use a password').click();
  await field(second, 'E-mail').fill(ana.email);
  await field(second, 'Password').fill('not the password');
  await button(second, 'Sign in').click();
  await expect(alert(second, /password/i)).toBeVisible();
  await expect(field(second, 'Password')).toHaveValue('not the password');

  await button(second, 'Choose or reset a password').click();
  await button(second, 'Send code').click();
  await field(second, 'New password').fill('the short way home');
  await field(second, 'Code').fill(await server.codeFor(ana.email));
  await button(second, 'Save password').click();
  await expect(heading(second, 'Pairing')).toBeVisible();

  await expect(first.getByText('You were signed out')).toBeVisible();
  await button(first, 'Use a password').click();
  await field(first, 'E-mail').fill(ana.email);
  await field(first, 'Password').fill('the short way home');
  await field(first, 'Password').press('Enter');
  await expect(heading(first, 'Pairing')).toBeVisible();
});

test('Profile setup refuses an empty or overlong name, and keeps it', async ({ server, openPhone }) => {
  const page = await openPhone();
  await button(page, 'Continue').click();
  await signInWithCode(page, server, 'ana@example.com');
  await button(page, 'Continue').click();
  await expect(alert(page, "Your name can't be empty")).toBeVisible();

  const tooLong = `${'a'.repeat(30)}👩‍❤️‍👨`;
  await field(page, 'Display name').fill(tooLong);
  await expect(alert(page, 'at most 30 characters')).toBeVisible();
  await expect(field(page, 'Display name')).toHaveValue(tooLong);
  await field(page, 'Display name').fill(tooLong.slice(1));
  await button(page, 'Continue').click();
  await expect(heading(page, 'Pairing')).toBeVisible();
});
