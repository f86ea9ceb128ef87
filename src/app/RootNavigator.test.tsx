import { BackHandler } from 'react-native';

import { createTestNetwork } from '../../test/support/devices';
import {
  relaunchApp,
  renderApp,
  type RenderedApp,
  renderHome,
  renderLiveSession,
  renderPairedSession,
} from '../../test/support/renderApp';
import { silenceAlarm } from '../features/alerts/commands';
import { endSession } from '../features/session/commands';
import { selectSessionRoute } from '../features/session/selectors';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => void backListeners.delete(listener) };
  });
});

/** Sends the back event to the app that was rendered last. */
function pressBackButton(app: RenderedApp): Promise<void> {
  return app.runAction(() => [...backListeners].at(-1)?.({ type: 'hardwareBackPress', timeStamp: 0 }));
}

function getLocation(app: RenderedApp) {
  return {
    sessionRoute: app.select(selectSessionRoute),
    isHomeVisible: app.screen.queryByRole('button', { name: 'Set up Camera' }) !== null,
  };
}

function findTopNativeScreen({ screen }: RenderedApp) {
  return screen.root.findAll((node) => String(node.type) === 'RNSScreen').at(-1)!;
}

const HOME = { sessionRoute: null, isHomeVisible: true };

/** The Viewer's user has not yet acknowledged that the Camera ended the session. */
async function renderUnacknowledgedEnd(): Promise<RenderedApp> {
  const { camera, viewer } = await renderLiveSession();
  await camera.runAction(() => camera.dispatch(endSession()));
  return viewer;
}

test('hides the splash screen once the first screen has rendered', async () => {
  const app = await renderApp(createTestNetwork());

  expect(app.screen.getByText('Get Started')).toBeOnTheScreen();
  expect(app.services.display.getState().isSplashScreenVisible).toBe(false);
});

test('back on Home does not return to Welcome', async () => {
  const app = await renderHome();

  await pressBackButton(app);

  expect(getLocation(app)).toEqual(HOME);
});

test.each(['Settings', 'Sleep Sounds', '7 days left', 'Set up Camera', 'Set up Viewer'])(
  'back after "%s" returns to Home with no open session',
  async (buttonName) => {
    const app = await renderHome();
    await app.tapButton(buttonName);
    expect(getLocation(app).isHomeVisible).toBe(false);

    await pressBackButton(app);

    expect(getLocation(app)).toEqual(HOME);
  },
);

test('back on Ready closes the session', async () => {
  const { viewer } = await renderPairedSession();

  await pressBackButton(viewer);

  expect(getLocation(viewer)).toEqual(HOME);
});

test('a completed iOS back swipe on Camera Setup closes the session', async () => {
  const app = await renderHome();
  await app.tapButton('Set up Camera');

  await app.runAction(() => findTopNativeScreen(app).props.onDismissed({ nativeEvent: { dismissCount: 1 } }));

  expect(getLocation(app)).toEqual(HOME);
});

test('back does not leave a started session', async () => {
  const { viewer } = await renderLiveSession();

  await pressBackButton(viewer);

  expect(getLocation(viewer)).toEqual({ sessionRoute: 'ViewerLive', isHomeVisible: false });
});

test('back does not leave an unacknowledged end', async () => {
  const viewer = await renderUnacknowledgedEnd();

  await pressBackButton(viewer);

  expect(getLocation(viewer)).toEqual({ sessionRoute: 'Summary', isHomeVisible: false });
});

test('back leaves the Summary once the end is acknowledged', async () => {
  const viewer = await renderUnacknowledgedEnd();
  await viewer.runAction(() => viewer.dispatch(silenceAlarm()));

  await pressBackButton(viewer);

  expect(getLocation(viewer)).toEqual(HOME);
});

test.each([
  ['a started session', async () => (await renderLiveSession()).viewer],
  ['an unacknowledged end', renderUnacknowledgedEnd],
])('the iOS back swipe is disabled on %s', async (_description, renderViewer) => {
  expect(findTopNativeScreen(await renderViewer()).props.gestureEnabled).toBe(false);
});

test('a launch after a kill during a session opens the Summary above Home', async () => {
  const app = await relaunchApp((await renderLiveSession()).viewer);
  expect(getLocation(app)).toEqual({ sessionRoute: 'Summary', isHomeVisible: false });

  await pressBackButton(app);

  expect(getLocation(app)).toEqual(HOME);
});
