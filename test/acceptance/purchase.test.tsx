import { FAKE_PURCHASE_TOKEN, type FakeStoreBehavior } from '../../dev/fakes/purchases';
import { selectIsUnlocked } from '../../src/features/entitlement/entitlementSlice';
import { STORE_TIMEOUT_MS } from '../../src/features/entitlement/purchaseCommands';
import { DAY_MS } from '../../src/features/entitlement/trial';
import { relaunchApp, renderHome } from '../support/renderApp';

const BUY_LABEL = 'Buy for $9.99';
const UNAVAILABLE_TEXT = 'Store unavailable, try again.';

async function renderPaywall(behavior: FakeStoreBehavior = 'success') {
  const app = await renderHome();
  app.services.purchases.setBehavior(behavior);
  await app.tapButton('7 days left');
  return app;
}

test('the Paywall shows the days left and what the trial does not include', async () => {
  const { screen } = await renderPaywall();

  for (const text of ['7 days left', '15 more than in the trial', 'Import up to 20. Not in the trial.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a purchase is confirmed without showing its token', async () => {
  const app = await renderPaywall();

  await app.tapButton(BUY_LABEL);

  expect(app.screen.getByText('Purchase complete.')).toBeOnTheScreen();
  expect(app.screen.queryByText(FAKE_PURCHASE_TOKEN, { exact: false })).toBeNull();
});

test('a purchase keeps monitoring available after the trial and a relaunch', async () => {
  const buyer = await renderPaywall();
  await buyer.tapButton(BUY_LABEL);
  await buyer.advanceTime(8 * DAY_MS);
  const app = await relaunchApp(buyer);
  expect(app.screen.getByText('Unlocked')).toBeOnTheScreen();

  await app.tapButton('Set up Camera');

  expect(app.screen.getByText('Waiting for Viewer')).toBeOnTheScreen();
});

test.each([
  ['cancel', 'Cancelled. Nothing changed.'],
  ['error', UNAVAILABLE_TEXT],
  ['slow', UNAVAILABLE_TEXT],
  ['pending', 'Waiting for approval.'],
] as const)('store behavior %s shows "%s" and stays locked', async (behavior, expectedText) => {
  const app = await renderPaywall();
  app.services.purchases.setBehavior(behavior);

  await app.tapButton(BUY_LABEL);
  await app.advanceTime(STORE_TIMEOUT_MS);

  expect(app.screen.getByText(expectedText)).toBeOnTheScreen();
  expect(app.screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  expect(app.select(selectIsUnlocked)).toBe(false);
});

test('an approval unlocks the open Paywall', async () => {
  const app = await renderPaywall('pending');
  await app.tapButton(BUY_LABEL);

  await app.runAction(() => app.services.purchases.setOwnership('purchased'));

  expect(app.screen.getByText('Purchase complete.')).toBeOnTheScreen();
});

test('Try again loads a price that was unavailable', async () => {
  const app = await renderPaywall('error');
  expect(app.screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  app.services.purchases.setBehavior('success');

  await app.tapButton('Try again');

  expect(app.screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  expect(app.screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
});

test.each([
  ['purchased', 'Purchase restored.'],
  ['pending', 'Waiting for approval.'],
  ['notOwned', 'No purchase found.'],
] as const)('Restore with ownership %s shows "%s"', async (ownership, expectedText) => {
  const app = await renderPaywall();
  app.services.purchases.setOwnership(ownership);

  await app.tapButton('Restore');

  expect(app.screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a reopened Paywall shows no earlier outcome', async () => {
  const app = await renderPaywall('cancel');
  await app.tapButton(BUY_LABEL);

  await app.tapButton('Close');
  await app.tapButton('7 days left');

  expect(app.screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  expect(app.screen.queryByText('Cancelled. Nothing changed.')).toBeNull();
});
