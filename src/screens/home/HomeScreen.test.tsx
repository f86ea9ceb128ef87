import { relaunchApp, renderHome, renderLiveSession } from '../../../test/support/renderApp';
import { endSession } from '../../features/session/commands';
import { playTrack } from '../../features/sounds/playbackCommands';
import { getGreeting } from './greeting';

async function renderHomeWithRain() {
  const app = await renderHome();
  await app.runAction(() => app.dispatch(playTrack({ trackId: 'rain', isUnlocked: false })));
  return app;
}

test('offers no last session before the first one', async () => {
  const { screen } = await renderHome();

  expect(screen.queryByRole('button', { name: 'Last session' })).toBeNull();
});

test('opens the stored Summary after a relaunch', async () => {
  const { viewer } = await renderLiveSession();
  await viewer.runAction(() => viewer.dispatch(endSession()));
  const app = await relaunchApp(viewer);

  await app.tapButton('Last session');

  expect(app.screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('names the playing sound', async () => {
  const { screen } = await renderHomeWithRain();

  expect(screen.getByRole('button', { name: 'Playing Rain' })).toBeOnTheScreen();
});

test('pauses the playing sound', async () => {
  const app = await renderHomeWithRain();

  await app.tapButton('Pause');

  expect(app.services.soundPlayer.getPlayingSource()).toBeNull();
  expect(app.screen.queryByText('Playing')).toBeNull();
});

test.each([
  [4, 'Good evening'],
  [5, 'Good morning'],
  [12, 'Good afternoon'],
  [18, 'Good evening'],
])('at local hour %i the greeting is "%s"', (hour, expectedGreeting) => {
  expect(getGreeting(new Date(2027, 0, 10, hour).getTime())).toBe(expectedGreeting);
});
