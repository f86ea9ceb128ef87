import { act, fireEvent, render, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createApp } from '../../src/app/createApp';
import type { RootState } from '../../src/features/rootReducer';
import type { ScannerViewProps, VideoViewProps, ViewComponents } from '../../src/services/views';
import { createTestNetwork, type TestDevice, type TestNetwork } from './devices';
import { readPairingCode } from './sessions';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Host views that carry their props: `getByTestId('video').props.stream`. */
export const TEST_VIEWS: ViewComponents = {
  VideoView: (props: VideoViewProps) => <View testID="video" {...props} />,
  ScannerView: (props: ScannerViewProps) => <View testID="scanner" {...props} />,
};

const runningApps = new Map<string, { App: ComponentType; dispose(): void }>();
let renderResult: ReturnType<typeof render> | null = null;

afterEach(() => {
  runningApps.forEach(({ dispose }) => dispose());
  runningApps.clear();
  renderResult = null;
});

/** All apps share one tree, because `fireEvent` ignores every tree but the one that was rendered last. */
function renderRunningApps() {
  const tree = (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      {[...runningApps].map(([address, { App }]) => (
        <View key={address} testID={address}>
          <App />
        </View>
      ))}
    </SafeAreaProvider>
  );
  if (renderResult === null) renderResult = render(tree);
  else renderResult.rerender(tree);
  return renderResult;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Launches the production app on `device`. Query `screen` of the result: two apps can be mounted. */
export async function renderApp(network: TestNetwork, device: TestDevice = network.addDevice()) {
  const app = createApp({ ...device.services, views: TEST_VIEWS });
  runningApps.set(device.address, app);
  const root = renderRunningApps().getByTestId(device.address);
  const screen = { ...within(root), root };

  /** Runs `callback`, then renders everything that follows without time passing. */
  async function runAction(callback: () => unknown): Promise<void> {
    await act(async () => void callback());
    await advanceTime(0);
  }

  async function advanceTime(durationMs: number): Promise<void> {
    await act(() => network.clock.advanceTime(durationMs));
  }

  /** Stops the app as a kill does. The device and its storage remain. */
  function disposeApp(): void {
    runningApps.delete(device.address);
    renderRunningApps();
    app.dispose();
  }

  await advanceTime(0);

  return {
    ...device,
    network,
    screen,
    store: app.store,
    dispatch: app.store.dispatch,
    dispose: disposeApp,
    runAction,
    /** Advances the clock that all devices of `network` share. */
    advanceTime,
    select: <Value,>(selectValue: (state: RootState) => Value) => selectValue(app.store.getState()),
    async tapButton(name: string | RegExp, role = 'button'): Promise<void> {
      const button = screen.getByRole(role, { name });
      await runAction(() => fireEvent.press(button));
    },
    async scanCode(text: string): Promise<void> {
      const { onScan } = screen.getByTestId('scanner').props as ScannerViewProps;
      await runAction(() => onScan(text));
    },
  };
}

/** An app on Home, on the first day of its trial. */
export async function renderHome(network = createTestNetwork()): Promise<RenderedApp> {
  const app = await renderApp(network);
  await app.tapButton('Get Started');
  return app;
}

export function relaunchApp(app: RenderedApp): Promise<RenderedApp> {
  app.dispose();
  return renderApp(app.network, app);
}

/** The Camera shows its code and the Viewer its scanner. */
export async function renderWaitingSession() {
  const network = createTestNetwork();
  const camera = await renderHome(network);
  const viewer = await renderHome(network);
  await camera.tapButton('Set up Camera');
  await viewer.tapButton('Set up Viewer');
  return { network, camera, viewer };
}

/** The Viewer is on Ready, with fresh media. */
export async function renderPairedSession() {
  const session = await renderWaitingSession();
  await session.viewer.scanCode(readPairingCode(session.camera));
  await session.viewer.advanceTime(1_000);
  return session;
}

/** Monitoring has run for 3 s. */
export async function renderLiveSession() {
  const session = await renderPairedSession();
  await session.viewer.tapButton('Start Monitoring');
  await session.viewer.advanceTime(3_000);
  return session;
}
