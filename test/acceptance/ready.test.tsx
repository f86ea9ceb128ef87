import { renderPairedSession, renderWaitingSession } from '../support/renderApp';
import { readPairingCode } from '../support/sessions';

/** The Viewer is on Ready with a low volume, no notifications and a low Camera battery. */
async function renderFailedChecks() {
  const { camera, viewer } = await renderWaitingSession();
  viewer.services.audioSession.setOutput({ volume: 0.1, route: 'headphones' });
  viewer.services.permissions.setStatus('notifications', 'denied');
  camera.services.power.setBatteryState({ level: 0.1 });
  await camera.advanceTime(30_000);
  await viewer.scanCode(readPairingCode(camera));
  await viewer.advanceTime(2_000);
  return viewer;
}

test('shows the volume, audio route, notification permission and Camera battery', async () => {
  const { viewer } = await renderPairedSession();

  for (const value of ['80%, speaker', 'On', '82%']) expect(viewer.screen.getByText(value)).toBeOnTheScreen();
});

test('gives advice in words for each failed check', async () => {
  const viewer = await renderFailedChecks();

  for (const text of ['10%, headphones', 'Turn it up', 'Tap to allow them', 'Plug it in']) {
    expect(viewer.screen.getByText(text)).toBeOnTheScreen();
  }
});

test('failed checks do not block Start', async () => {
  const viewer = await renderFailedChecks();

  await viewer.tapButton('Start Monitoring');
  await viewer.advanceTime(1_000);

  expect(viewer.screen.getByText('Live')).toBeOnTheScreen();
});

test('the alarm test warns before it plays', async () => {
  const { viewer } = await renderPairedSession();

  await viewer.tapButton(/Play test/);
  expect(viewer.screen.getByText('The alarm is loud')).toBeOnTheScreen();
  expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(false);

  await viewer.tapButton('Play the alarm');
  expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(true);
});

test('the alarm test can be stopped early', async () => {
  const { viewer } = await renderPairedSession();
  await viewer.tapButton(/Play test/);
  await viewer.tapButton('Play the alarm');

  await viewer.tapButton(/Stop test/);

  expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(false);
});

test('every detector except pets is on by default', async () => {
  const { viewer } = await renderPairedSession();

  expect(viewer.screen.getAllByRole('switch', { checked: true })).toHaveLength(4);
  expect(viewer.screen.getByRole('switch', { name: 'Pets' })).not.toBeChecked();
});

test('the thumbnail is removed while the picture is frozen', async () => {
  const { camera, viewer } = await renderPairedSession();
  expect(viewer.screen.getByTestId('video')).toBeOnTheScreen();

  camera.services.webRtc.setCaptureFrozen('video', true);
  await viewer.advanceTime(2_500);

  expect(viewer.screen.queryByTestId('video')).toBeNull();
});
