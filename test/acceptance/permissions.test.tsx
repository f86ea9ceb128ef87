import type { PermissionKind } from '../../src/services/permissions';
import { renderHome } from '../support/renderApp';

async function renderDenial(buttonName: string, kind: PermissionKind) {
  const app = await renderHome();
  app.services.permissions.setPromptAnswer(kind, 'denied');
  await app.tapButton(buttonName);
  return app;
}

test.each([
  ['Set up Camera', 'camera', 'Camera access is off'],
  ['Set up Camera', 'microphone', 'Microphone access is off'],
  ['Set up Camera', 'localNetwork', 'Local network access is off'],
  ['Set up Viewer', 'camera', 'Camera access is off'],
  ['Set up Viewer', 'localNetwork', 'Local network access is off'],
] as const)('"%s" explains a denied %s permission', async (buttonName, kind, expectedTitle) => {
  const app = await renderDenial(buttonName, kind);

  expect(app.screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('the denied permission is listed first', async () => {
  const app = await renderDenial('Set up Camera', 'localNetwork');

  const [firstStatus] = app.screen.getAllByText(/^(Allowed|Not allowed)$/);

  expect(firstStatus).toHaveTextContent('Not allowed');
});

test('the Viewer scans without the microphone permission', async () => {
  const app = await renderDenial('Set up Viewer', 'microphone');

  expect(app.screen.getByTestId('scanner')).toBeOnTheScreen();
});

test('the scanner is not mounted while the camera prompt is open', async () => {
  const app = await renderHome();
  app.services.permissions.setPromptAnswer('camera', new Promise(() => {}));

  await app.tapButton('Set up Viewer');

  expect(app.screen.getByText('Allow access if this phone asks.')).toBeOnTheScreen();
  expect(app.screen.queryByTestId('scanner')).toBeNull();
});

test('Open Settings opens the app’s system settings', async () => {
  const app = await renderDenial('Set up Camera', 'camera');

  await app.tapButton('Open Settings');

  expect(app.services.permissions.getOpenedSettings()).toEqual(['app']);
});

test('setup continues after the permission is granted in the system settings', async () => {
  const app = await renderDenial('Set up Camera', 'camera');

  await app.runAction(() => app.services.background.visibility.setValue('background'));
  app.services.permissions.setStatus('camera', 'granted');
  await app.runAction(() => app.services.background.visibility.setValue('foreground'));

  expect(app.screen.getByText('Waiting for Viewer')).toBeOnTheScreen();
});

test('Not now returns to Home', async () => {
  const app = await renderDenial('Set up Viewer', 'camera');

  await app.tapButton('Not now');

  expect(app.screen.getByRole('button', { name: 'Set up Viewer' })).toBeOnTheScreen();
});
