import { installAppVisibilityBridge } from '../../test/native/bridges/deviceModules';
import { createObservableValue } from '../services/observable';
import type { PictureInPictureState } from '../services/pictureInPicture';
import { createAppVisibility } from './appVisibility';

function createFixture() {
  const bridge = installAppVisibilityBridge();
  const pictureInPictureState = createObservableValue<PictureInPictureState>('inactive');
  return { bridge, pictureInPictureState, visibility: createAppVisibility(pictureInPictureState) };
}

test('reports each step of locking, unlocking and returning to the app', () => {
  const { bridge, visibility } = createFixture();
  const listener = jest.fn();
  visibility.subscribe(listener);

  bridge.setLocked(true);
  bridge.setVisible(false);
  bridge.setLocked(false);
  bridge.setVisible(true);

  expect(listener.mock.calls.flat()).toEqual(['locked', 'background', 'foreground']);
});

test('returns to foreground when the unlock event was missed', () => {
  const { bridge, visibility } = createFixture();
  bridge.setVisible(false);
  bridge.setLocked(true);

  bridge.setVisible(true);

  expect(visibility.getValue()).toBe('foreground');
});

test('reports background while the app is shrunk to a picture-in-picture window', () => {
  const { pictureInPictureState, visibility } = createFixture();

  pictureInPictureState.setValue('appWindow');

  expect(visibility.getValue()).toBe('background');
});
