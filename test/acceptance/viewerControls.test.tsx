import { selectCameraStatus } from '../../src/features/session/cameraStatusSlice';
import { permissionChanged } from '../../src/features/session/deviceSlice';
import { selectViewer } from '../../src/features/session/viewerSlice';
import { renderLiveSession, renderPairedSession } from '../support/renderApp';
import {
  activateButton,
  endSessionOnViewer,
  holdButton,
  releaseButton,
  rotateToLandscape,
  simulateDetection,
  tapVideo,
} from '../support/screenActions';

describe('video', () => {
  test('is not cropped by default', async () => {
    const { viewer } = await renderLiveSession();

    expect(viewer.screen.getByTestId('video').props.fit).toBe('contain');
  });

  test('a tap shows it full screen, with the status pill', async () => {
    const { viewer } = await renderLiveSession();

    await tapVideo(viewer);

    expect(viewer.screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
    expect(viewer.screen.getByText('Live')).toBeOnTheScreen();
  });

  test('stays mounted through full screen, rotation and Dim', async () => {
    const { viewer } = await renderLiveSession();
    const initialView = viewer.screen.getByTestId('video');

    await tapVideo(viewer);
    await rotateToLandscape(viewer);
    await viewer.tapButton('Dim');

    expect(viewer.screen.getByTestId('video', { includeHiddenElements: true }) === initialView).toBe(true);
  });

  test('rotation is allowed only on Viewer Live', async () => {
    const { viewer } = await renderLiveSession();
    expect(viewer.services.display.getState().isRotationAllowed).toBe(true);

    await endSessionOnViewer(viewer);

    expect(viewer.services.display.getState().isRotationAllowed).toBe(false);
  });

  test('Flip camera switches the Camera’s facing mode', async () => {
    const { camera, viewer } = await renderLiveSession();

    await viewer.tapButton('Flip camera');

    expect(camera.select(selectCameraStatus).facingMode).toBe('user');
  });
});

describe('landscape controls', () => {
  async function renderFadedControls() {
    const { viewer } = await renderLiveSession();
    await rotateToLandscape(viewer);
    await viewer.advanceTime(5_000);
    return viewer;
  }

  test('fade after 5 s, and the status pill does not', async () => {
    const viewer = await renderFadedControls();

    expect(viewer.screen.getByRole('button', { name: 'Hold to talk' })).not.toBeVisible();
    expect(viewer.screen.getByText('Live')).toBeVisible();
  });

  test('return on a tap', async () => {
    const viewer = await renderFadedControls();

    await tapVideo(viewer);

    expect(viewer.screen.getByRole('button', { name: 'Hold to talk' })).toBeVisible();
  });
});

test('the quiet time counts whole minutes', async () => {
  const { viewer } = await renderLiveSession();

  await viewer.advanceTime(150_000);

  expect(viewer.screen.getByRole('heading', { name: 'Quiet for 2 min' })).toBeOnTheScreen();
});

test('Mute silences the stream and shows that alerts continue', async () => {
  const { viewer } = await renderLiveSession();

  await viewer.tapButton('Mute');

  expect(viewer.services.webRtc.getPlayoutVolume()).toBe(0);
  expect(viewer.screen.getByText('Muted. Alerts still come through.')).toBeOnTheScreen();
});

describe('Dim', () => {
  async function renderDimmedSession() {
    const session = await renderLiveSession();
    await session.viewer.tapButton('Dim');
    await session.viewer.advanceTime(1_000);
    return session;
  }

  test('shows an audio-only view at low brightness', async () => {
    const { viewer } = await renderDimmedSession();

    expect(viewer.screen.getByText('Audio only')).toBeOnTheScreen();
    expect(viewer.services.display.getState().brightness).toBe(0.05);
  });

  test('a tap restores the video and the brightness', async () => {
    const { viewer } = await renderDimmedSession();

    await viewer.tapButton('Tap to show video');
    await viewer.advanceTime(2_000);

    expect(viewer.screen.getByText('Live')).toBeOnTheScreen();
    expect(viewer.services.display.getState().brightness).toBeNull();
  });

  test('returns to video on an alert', async () => {
    const { camera, viewer } = await renderDimmedSession();

    await simulateDetection(camera, 'cry', 7_000);

    expect(viewer.screen.getByRole('img', { name: 'Live video' })).toBeOnTheScreen();
  });
});

describe('picture-in-picture', () => {
  test('has no button without platform support', async () => {
    const { viewer } = await renderPairedSession();
    viewer.services.pictureInPicture.isSupported = false;

    await viewer.tapButton('Start Monitoring');

    expect(viewer.screen.getByRole('button', { name: 'Mute' })).toBeOnTheScreen();
    expect(viewer.screen.queryByRole('button', { name: 'Picture in picture' })).toBeNull();
  });

  test('the app window shows the video and its status without controls', async () => {
    const { viewer } = await renderLiveSession();

    await viewer.tapButton('Picture in picture');

    expect(viewer.screen.getByTestId('video').props.stream).not.toBeNull();
    expect(viewer.screen.getByText('Live')).toBeOnTheScreen();
    expect(viewer.screen.queryAllByRole('button')).toHaveLength(0);
  });
});

describe('push-to-talk', () => {
  async function renderTalkingSession() {
    const session = await renderLiveSession();
    await holdButton(session.viewer, 'Hold to talk');
    await session.viewer.advanceTime(1_000);
    return session;
  }

  test('shows on both devices that speech is audible', async () => {
    const { camera, viewer } = await renderTalkingSession();

    expect(viewer.screen.getByRole('heading', { name: 'You’re talking' })).toBeOnTheScreen();
    expect(camera.screen.getByText('The Viewer is talking')).toBeOnTheScreen();
  });

  test('does not show speech as audible while packets are dropped', async () => {
    const { viewer } = await renderLiveSession();
    viewer.host.setLinkUp(false);

    await holdButton(viewer, 'Hold to talk');
    await viewer.advanceTime(1_000);

    expect(viewer.screen.getByText('Your voice isn’t going through yet.')).toBeOnTheScreen();
  });

  test('releasing unmutes the Camera’s microphone', async () => {
    const { camera, viewer } = await renderTalkingSession();
    expect(camera.services.captureTap.isMicrophoneMuted()).toBe(true);

    await releaseButton(viewer, 'Release to listen');
    await viewer.advanceTime(1_000);

    expect(camera.services.captureTap.isMicrophoneMuted()).toBe(false);
  });

  test('a rotation during a press ends the press', async () => {
    const { viewer } = await renderTalkingSession();

    await rotateToLandscape(viewer);

    expect(viewer.select(selectViewer).isTalkPressed).toBe(false);
  });

  test('a screen reader toggles speech with two activations', async () => {
    const { viewer } = await renderLiveSession();

    await activateButton(viewer, 'Hold to talk');
    await viewer.advanceTime(1_000);
    await activateButton(viewer, 'Release to listen');

    expect(viewer.screen.getByRole('button', { name: 'Hold to talk' })).toBeOnTheScreen();
  });

  test('is disabled with an explanation without the microphone permission', async () => {
    const { viewer } = await renderLiveSession();
    await viewer.runAction(() =>
      viewer.dispatch(permissionChanged({ kind: 'microphone', status: 'denied' })),
    );

    await viewer.tapButton('Talk is off');

    expect(viewer.screen.getByRole('heading', { name: 'Microphone access is off' })).toBeOnTheScreen();
    expect(viewer.services.webRtc.isSending('audio')).toBe(false);
  });
});
