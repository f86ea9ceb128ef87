import { renderPairedSession, TEST_VIEWS } from '../../test/support/renderApp';
import { selectSession, selectSessionState } from '../features/session/sessionSlice';

/** Starts a session whose Viewer Live throws when it renders. */
async function renderFailedViewer() {
  const { viewer } = await renderPairedSession();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const videoView = jest.spyOn(TEST_VIEWS as { VideoView(props: unknown): null }, 'VideoView');
  videoView.mockImplementation(() => {
    throw new Error('VideoView failed to render');
  });
  await viewer.tapButton('Start Monitoring');
  await viewer.advanceTime(3_000);
  return { viewer, restoreVideoView: () => videoView.mockRestore() };
}

afterEach(() => jest.restoreAllMocks());

test('a render error replaces the live screen and leaves the session running', async () => {
  const { viewer } = await renderFailedViewer();

  expect(viewer.screen.getByText('The session is still running.')).toBeOnTheScreen();
  expect(viewer.screen.queryByText('Live')).toBeNull();
  expect(viewer.select(selectSessionState)).toBe('live');
});

test('a render error on a started Viewer vibrates and notifies', async () => {
  const { viewer } = await renderFailedViewer();

  expect(viewer.services.alertOutput.getVibrations()).toContain('alarm');
  expect(viewer.services.notifications.getShown()).toContainEqual(
    expect.objectContaining({ id: 'renderError' }),
  );
});

test('Reload returns to the live screen', async () => {
  const { viewer, restoreVideoView } = await renderFailedViewer();
  restoreVideoView();

  await viewer.tapButton('Reload');

  expect(viewer.screen.getByText('Live')).toBeOnTheScreen();
});

test('an alarm is named and can be silenced after a render error', async () => {
  const { viewer } = await renderFailedViewer();
  viewer.host.setLinkUp(false);
  await viewer.advanceTime(7_000);
  expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(true);
  expect(viewer.screen.getByText('Connection lost.')).toBeOnTheScreen();

  await viewer.tapButton('Silence alarm');

  expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(false);
});

test('the session can be ended after a render error', async () => {
  const { viewer } = await renderFailedViewer();

  await viewer.tapButton('End session');
  await viewer.tapButton('End session');

  expect(viewer.select(selectSession).endReason).toBe('user');
  expect(viewer.screen.getByText('This phone is not monitoring.')).toBeOnTheScreen();
});
