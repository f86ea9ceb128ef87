import { fireEvent } from '@testing-library/react-native';

import { selectPlayback } from '../../src/features/sounds/soundsSlice';
import { renderLiveSession, type RenderedApp } from '../support/renderApp';

async function renderSootheSheet() {
  const session = await renderLiveSession();
  await session.viewer.tapButton('Soothe');
  return session;
}

async function renderPlayingRain() {
  const session = await renderSootheSheet();
  await session.viewer.tapButton('Rain');
  await session.viewer.tapButton('Play on the Camera');
  await session.viewer.advanceTime(2_000);
  return session;
}

function queryStars(camera: RenderedApp) {
  return camera.screen.queryByTestId('starry-sky', { includeHiddenElements: true });
}

test('acceptance 9: the Camera plays rain and shows stars until the Viewer stops both', async () => {
  const { camera, viewer } = await renderSootheSheet();

  await viewer.tapButton('Rain');
  await viewer.tapButton('Stars', 'radio');
  await viewer.tapButton('Play on the Camera');
  await viewer.advanceTime(2_000);
  expect(camera.services.soundPlayer.getPlayingSource()).toEqual({ kind: 'bundled', trackId: 'rain' });
  expect(camera.screen.getByText('Playing Rain')).toBeOnTheScreen();
  expect(queryStars(camera)).not.toBeNull();

  await viewer.tapButton('Stop sound and stars');
  await viewer.advanceTime(4_000);
  expect(camera.services.soundPlayer.getPlayingSource()).toBeNull();
  expect(queryStars(camera)).toBeNull();
});

test('White Noise is the default track', async () => {
  const { camera, viewer } = await renderSootheSheet();

  await viewer.tapButton('Play on the Camera');
  await viewer.advanceTime(2_000);

  expect(camera.services.soundPlayer.getPlayingSource()).toEqual({ kind: 'bundled', trackId: 'white-noise' });
});

test('Play is disabled while neither a sound nor a light is selected', async () => {
  const { viewer } = await renderSootheSheet();

  await viewer.tapButton('White Noise, selected');

  expect(viewer.screen.getByRole('button', { name: 'Play on the Camera' })).toBeDisabled();
});

test('the night light runs without a sound', async () => {
  const { camera, viewer } = await renderSootheSheet();

  await viewer.tapButton('White Noise, selected');
  await viewer.tapButton('Night light', 'radio');
  await viewer.tapButton('Play on the Camera');

  expect(camera.screen.getByTestId('visual-nightLight')).toBeOnTheScreen();
  expect(camera.services.soundPlayer.getPlayingSource()).toBeNull();
});

test('selecting another track while playing switches to it', async () => {
  const { camera, viewer } = await renderPlayingRain();

  await viewer.tapButton('Ocean');
  await viewer.advanceTime(2_000);

  expect(camera.services.soundPlayer.getPlayingSource()).toEqual({ kind: 'bundled', trackId: 'ocean' });
});

test('deselecting the playing track stops it and keeps the light', async () => {
  const { camera, viewer } = await renderPlayingRain();
  await viewer.tapButton('Stars', 'radio');

  await viewer.tapButton('Rain, playing');
  await viewer.advanceTime(4_000);

  expect(camera.services.soundPlayer.getPlayingSource()).toBeNull();
  expect(viewer.screen.getByRole('button', { name: 'Stop stars' })).toBeOnTheScreen();
});

test('a screen reader adjusts the Camera’s volume in steps of 10%', async () => {
  const { camera, viewer } = await renderPlayingRain();
  const initialVolume = camera.select(selectPlayback).volume;
  const slider = viewer.screen.getByRole('adjustable', { name: 'Camera volume' });

  await viewer.runAction(() =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
  );

  expect(camera.select(selectPlayback).volume).toBeCloseTo(initialVolume - 0.1);
});

test('a playback failure on the Camera is shown instead of "Playing"', async () => {
  const { camera, viewer } = await renderSootheSheet();
  camera.services.soundPlayer.setPlaybackFailing(true);

  await viewer.tapButton('Rain');
  await viewer.tapButton('Play on the Camera');
  await viewer.advanceTime(2_000);

  expect(viewer.screen.getByText('The Camera couldn’t play that')).toBeOnTheScreen();
});

test('locked tracks are not offered', async () => {
  const { viewer } = await renderSootheSheet();

  expect(viewer.screen.queryByRole('button', { name: /^Forest/ })).toBeNull();
});
