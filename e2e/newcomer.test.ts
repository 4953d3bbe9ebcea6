import { expect, test } from './support/fixtures';
import {
  alert,
  button,
  enterPairingCode,
  field,
  heading,
  signInWithCode,
  streakOf,
  tapButton,
  tapState,
} from './support/steps';

test('two newcomers sign in, pair, tap each other and see streak 1', async ({ server, openPhone }) => {
  const ana = await openPhone();
  await button(ana, 'Continue').click();
  await signInWithCode(ana, server, 'ana@example.com');
  await field(ana, 'Display name').fill('Ana');
  await ana.getByRole('radio', { name: '🦊' }).click();
  await expect(button(ana, /^Time zone: Europe\/Lisbon/)).toBeVisible();
  await button(ana, 'Continue').click();
  const code = await ana.getByTestId('pairing-code').innerText();

  const ben = await openPhone();
  await button(ben, 'Continue').click();
  await signInWithCode(ben, server, 'ben@example.com');
  await field(ben, 'Display name').fill('Ben');
  await button(ben, /^Time zone/).click();
  await field(ben, 'City or country').fill('japan');
  await button(ben, /^Tokyo/).click();
  await expect(button(ben, /^Time zone: Asia\/Tokyo/)).toBeVisible();
  await button(ben, 'Continue').click();
  await enterPairingCode(ben, code);

  await expect(heading(ana, 'Ben')).toBeVisible();
  await expect(ben.getByTestId('partner-card')).toContainText('🦊');
  await expect(streakOf(ana, 0)).toBeVisible();

  await tapButton(ana).click();
  await expect(alert(ben, 'Thinking of you')).toContainText('from Ana');
  await expect(ben.getByRole('img', { name: 'Ana: tapped today' })).toBeVisible();
  await expect(ben.getByRole('img', { name: 'You: not yet today' })).toBeVisible();
  await tapButton(ben).click();

  for (const page of [ana, ben]) {
    await expect(streakOf(page, 1)).toBeVisible();
    await expect(tapState(page)).toContainText('Delivered');
  }
  await ana.reload();
  await expect(streakOf(ana, 1)).toBeVisible();
});
