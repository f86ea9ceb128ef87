import { fireEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { RenderedApp } from './renderApp';

export function holdButton(app: RenderedApp, name: string): Promise<void> {
  return app.runAction(() => fireEvent(app.screen.getByRole('button', { name }), 'pressIn'));
}

export function releaseButton(app: RenderedApp, name: string): Promise<void> {
  return app.runAction(() => fireEvent(app.screen.getByRole('button', { name }), 'pressOut'));
}

/** Activates a button as TalkBack's double tap does, without touch events. */
export function activateButton(app: RenderedApp, name: string): Promise<void> {
  const event = { nativeEvent: { actionName: 'activate' } };
  return app.runAction(() =>
    fireEvent(app.screen.getByRole('button', { name }), 'accessibilityAction', event),
  );
}

export function tapVideo(viewer: RenderedApp): Promise<void> {
  return viewer.runAction(() => fireGestureHandler(getByGestureTestId('video-tap')));
}

export function rotateToLandscape(app: RenderedApp): Promise<void> {
  const [provider] = app.screen.root.findAll((node) => 'onInsetsChange' in node.props);
  const nativeEvent = {
    frame: { x: 0, y: 0, width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  };
  return app.runAction(() => provider!.props.onInsetsChange({ nativeEvent }));
}

export async function endSessionOnViewer(viewer: RenderedApp): Promise<void> {
  await viewer.tapButton('End');
  await viewer.tapButton('End session');
}

/** Makes the Camera's classifier report `type` for `durationMs`, and waits that long. */
export async function simulateDetection(camera: RenderedApp, type: 'cry' | 'pet', durationMs: number) {
  const { classifiers, clock } = camera.services;
  classifiers.scheduleDetection(type, clock.getMonotonicMs(), durationMs);
  await camera.advanceTime(durationMs);
}

/**
 * Makes the platform Android for the enclosing `describe`, and returns a function that presses its back
 * button. All rendered apps share that button.
 */
export function installBackButton(): (app: RenderedApp) => Promise<void> {
  const handlers = new Set<() => unknown>();
  let replacements: { restore(): void }[] = [];

  beforeEach(() => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      const callHandler = handler as () => unknown;
      handlers.add(callHandler);
      return { remove: () => void handlers.delete(callHandler) };
    });
    replacements = [platform, { restore: () => spy.mockRestore() }];
  });
  afterEach(() => replacements.forEach((replacement) => replacement.restore()));

  return (app) => app.runAction(() => [...handlers].reverse().some((handler) => handler()));
}
