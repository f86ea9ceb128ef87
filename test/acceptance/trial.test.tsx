import { trialRecord } from '../../src/features/entitlement/entitlementRecords';
import { DAY_MS } from '../../src/features/entitlement/trial';
import { selectSessionState } from '../../src/features/session/sessionSlice';
import { createTestNetwork } from '../support/devices';
import { relaunchApp, renderApp, renderHome } from '../support/renderApp';

test('acceptance 1: Get Started shows "7 days left" on Home and stores trialStartedAt', async () => {
  const network = createTestNetwork();
  const app = await renderApp(network);

  await app.tapButton('Get Started');

  expect(app.screen.getByText('7 days left')).toBeOnTheScreen();
  expect(trialRecord.load(app.services.storage)?.trialStartedAt).toBe(
    new Date(network.clock.getWallTimeMs()).toISOString(),
  );
});

test.each(['Set up Camera', 'Set up Viewer'])(
  'acceptance 2: after the trial, %s opens the Paywall',
  async (buttonName) => {
    const app = await renderHome();
    await app.advanceTime(7 * DAY_MS);

    await app.tapButton(buttonName);

    expect(app.screen.getByRole('button', { name: 'Buy for $9.99' })).toBeOnTheScreen();
    expect(app.select(selectSessionState)).toBe('idle');
  },
);

test('Welcome states the privacy promise and the limits', async () => {
  const { screen } = await renderApp(createTestNetwork());

  expect(screen.getByText(/never reaches the internet/)).toBeOnTheScreen();
  expect(screen.getByText(/Not a security camera or a medical device\. Not for overnight/)).toBeOnTheScreen();
});

test('Welcome is shown only once', async () => {
  const { screen } = await relaunchApp(await renderHome());

  expect(screen.queryByText('Get Started')).toBeNull();
  expect(screen.getByText('Set up Camera')).toBeOnTheScreen();
});

test.each([
  [4, '3 days left'],
  [6, '1 day left'],
  [7, 'Trial ended'],
])('after %i days with Home open the badge reads "%s"', async (dayCount, expectedLabel) => {
  const app = await renderHome();

  await app.advanceTime(dayCount * DAY_MS);

  expect(app.screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('Sleep Sounds opens after the trial', async () => {
  const app = await renderHome();
  await app.advanceTime(7 * DAY_MS);

  await app.tapButton('Sleep Sounds');

  expect(app.screen.getByRole('heading', { name: 'Sleep Sounds' })).toBeOnTheScreen();
});
