import { selectSettings } from '../../src/features/settings/settingsSlice';
import { relaunchApp, renderHome } from '../support/renderApp';

async function renderSettings() {
  const app = await renderHome();
  await app.tapButton('Settings');
  return app;
}

test.each([
  ['switch', 'Audio while locked', { lockedAudio: false }],
  ['switch', 'Alert sound', { alertSound: false }],
  ['switch', 'Detect pets', { petsDefault: true }],
  ['radio', 'High', { sensitivity: 'high' }],
])('the %s "%s" stores %j', async (role, name, expectedSettings) => {
  const app = await renderSettings();

  await app.tapButton(name, role);

  expect((await relaunchApp(app)).select(selectSettings)).toMatchObject(expectedSettings);
});

test('a failed save is shown, and the change still applies', async () => {
  const app = await renderSettings();
  app.services.storage.setDiskFull(true);

  await app.tapButton('Detect pets', 'switch');

  expect(app.screen.getByText('Not saved.')).toBeOnTheScreen();
  expect(app.screen.getByRole('switch', { name: 'Detect pets' })).toBeChecked();
});

test('Save again stores a change that failed to save', async () => {
  const app = await renderSettings();
  app.services.storage.setDiskFull(true);
  await app.tapButton('Detect pets', 'switch');
  app.services.storage.setDiskFull(false);

  await app.tapButton('Save again');

  expect(app.screen.queryByText('Not saved.')).toBeNull();
  expect((await relaunchApp(app)).select(selectSettings).petsDefault).toBe(true);
});

test('opening Settings does not contact the store', async () => {
  const app = await renderSettings();

  expect(app.services.purchases.requests).toEqual([]);
});

test('Restore purchase unlocks the app', async () => {
  const app = await renderSettings();
  app.services.purchases.setOwnership('purchased');

  await app.tapButton('Restore purchase');

  expect(app.screen.getByText('Purchase restored.')).toBeOnTheScreen();
  expect(app.screen.getByText('Unlocked')).toBeOnTheScreen();
});

test('Licenses opens the license text of a model', async () => {
  const app = await renderSettings();
  await app.tapButton('Licenses');

  await app.tapButton(/^YAMNet/);

  expect(app.screen.getByText(/^Apache License Version 2\.0/)).toBeOnTheScreen();
});
