import { AccessibilityInfo } from 'react-native';

import { selectSummary } from '../../src/features/summary/summarySlice';
import { renderLiveSession, type RenderedApp } from '../support/renderApp';
import { rotateToLandscape, tapVideo } from '../support/screenActions';

type LiveSession = Awaited<ReturnType<typeof renderLiveSession>>;

test('acceptance 4: losing Wi-Fi alerts within 6 s and ends with lost after 60 s', async () => {
  const { viewer } = await renderLiveSession();

  await viewer.runAction(() => viewer.setWifiEnabled(false));
  await viewer.advanceTime(6_000);
  expect(viewer.screen.getByText('Connection lost.')).toBeOnTheScreen();
  expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(true);

  await viewer.advanceTime(54_000);
  expect(viewer.screen.getByText('Monitoring stopped')).toBeOnTheScreen();
  await viewer.tapButton('Silence alarm');
  expect(viewer.screen.getByText('The phones lost contact, so the session ended.')).toBeOnTheScreen();
  expect(viewer.select(selectSummary)?.endReason).toBe('lost');
});

test.each([
  ['control', ({ camera }: LiveSession) => camera.host.corruptNextWrite()],
  ['media', ({ camera }: LiveSession) => camera.services.webRtc.corruptNextFrame()],
])('acceptance 6: a corrupted %s frame ends both devices with decryptFail', async (_kind, corruptFrame) => {
  const session = await renderLiveSession();

  corruptFrame(session);
  await session.viewer.advanceTime(3_000);
  await session.viewer.tapButton('Silence alarm');

  for (const app of [session.camera, session.viewer]) {
    expect(app.screen.getByText('Encryption check failed')).toBeOnTheScreen();
    expect(app.select(selectSummary)?.endReason).toBe('decryptFail');
    expect(app.services.webRtc.getSentPlaintextFrameCount()).toBe(0);
    expect(app.services.webRtc.getOpenConnections()).toEqual([]);
  }
});

describe('an outage', () => {
  async function renderOutage() {
    const session = await renderLiveSession();
    session.viewer.host.setLinkUp(false);
    await session.viewer.advanceTime(6_000);
    return session;
  }

  test('is announced to screen readers', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await renderOutage();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Connection lost.'),
    );
  });

  test('stays on screen after its alarm is silenced', async () => {
    const { viewer } = await renderOutage();

    await viewer.tapButton('Silence alarm');

    expect(viewer.services.alertOutput.isAlarmPlaying()).toBe(false);
    expect(viewer.screen.getByText('Connection lost.')).toBeOnTheScreen();
  });

  test('replaces "Monitoring" on the Camera', async () => {
    const { camera } = await renderOutage();

    expect(camera.screen.getByRole('heading', { name: 'Reconnecting' })).toBeOnTheScreen();
  });

  test('does not prevent End', async () => {
    const { viewer } = await renderOutage();

    await viewer.tapButton('End');
    await viewer.tapButton('End session');

    expect(viewer.screen.getByText('You ended this session.')).toBeOnTheScreen();
  });

  test('returns to live video without a touch', async () => {
    const { viewer } = await renderOutage();

    viewer.host.setLinkUp(true);
    await viewer.advanceTime(2_000);

    expect(viewer.screen.getByRole('img', { name: 'Live video' })).toBeOnTheScreen();
    expect(viewer.screen.getByText('Live')).toBeOnTheScreen();
  });
});

test.each<[string, (viewer: RenderedApp) => Promise<void>]>([
  ['Soothe', (viewer) => viewer.tapButton('Soothe')],
  ['Moments', (viewer) => viewer.tapButton('Moments')],
  ['the End confirmation', (viewer) => viewer.tapButton('End')],
  ['Dim', (viewer) => viewer.tapButton('Dim')],
  ['full screen', tapVideo],
  ['landscape', rotateToLandscape],
])('an alarm and its Silence button are visible from %s', async (_name, openView) => {
  const { viewer } = await renderLiveSession();
  await openView(viewer);

  viewer.host.setLinkUp(false);
  await viewer.advanceTime(6_000);

  expect(viewer.screen.getByText('Connection lost.')).toBeVisible();
  expect(viewer.screen.getByRole('button', { name: 'Silence alarm' })).toBeVisible();
});

describe('a frozen picture', () => {
  async function renderFrozenPicture(durationMs: number) {
    const { camera, viewer } = await renderLiveSession();
    camera.services.webRtc.setCaptureFrozen('video', true);
    await viewer.advanceTime(durationMs);
    return viewer;
  }

  test('is covered and loses the Live label within 2.5 s', async () => {
    const viewer = await renderFrozenPicture(2_500);

    expect(viewer.screen.queryByText('Live')).toBeNull();
    expect(viewer.screen.getByTestId('video', { includeHiddenElements: true }).props.stream).toBeNull();
    expect(viewer.screen.getByText('Sound is still live.')).toBeOnTheScreen();
  });

  test('does not call the sound live while it is muted', async () => {
    const viewer = await renderFrozenPicture(2_500);

    await viewer.tapButton('Mute');

    expect(viewer.screen.getByText('Sound is muted.')).toBeOnTheScreen();
  });

  test('is covered in picture-in-picture', async () => {
    const viewer = await renderFrozenPicture(2_500);

    await viewer.tapButton('Picture in picture');

    expect(viewer.screen.getByText('No video')).toBeOnTheScreen();
    expect(viewer.screen.getByTestId('video').props.stream).toBeNull();
  });

  test('keeps its notice and restores the controls after the alarm is silenced', async () => {
    const viewer = await renderFrozenPicture(11_000);

    await viewer.tapButton('Silence alarm');

    expect(viewer.screen.getByText('Video stopped arriving from the Camera.')).toBeOnTheScreen();
    expect(viewer.screen.getByRole('button', { name: 'Hold to talk' })).toBeOnTheScreen();
  });
});

test('a silenced fault stays visible above an open sheet', async () => {
  const { camera, viewer } = await renderLiveSession();
  camera.services.classifiers.setFault('sound', 'requestError');
  await viewer.advanceTime(20_000);
  await viewer.tapButton('Silence alarm');

  await viewer.tapButton('Soothe');

  expect(viewer.screen.getByText('Cry alerts are off')).toBeVisible();
});

test('a pause replaces the quiet-time headline', async () => {
  const { viewer } = await renderLiveSession();
  await viewer.advanceTime(60_000);
  await viewer.runAction(() => viewer.services.audioSession.isInterrupted.setValue(true));

  await viewer.tapButton('Dismiss warning');

  expect(viewer.screen.getByRole('heading', { name: 'Monitoring paused' })).toBeOnTheScreen();
});

test('a low Camera battery stays in the status pill after its warning is dismissed', async () => {
  const { camera, viewer } = await renderLiveSession();
  camera.services.power.setBatteryState({ level: 0.14 });
  await viewer.advanceTime(30_000);
  expect(viewer.screen.getByText('Camera battery is at 14%')).toBeOnTheScreen();

  await viewer.tapButton('Dismiss warning');

  expect(viewer.screen.getByLabelText('Camera battery 14%, low')).toBeOnTheScreen();
});
