import { Platform } from 'react-native';

import { installPictureInPictureBridge } from '../../test/native/bridges/mediaModuleBridges';
import { createPictureInPictureService } from './pictureInPicture';

test.each([true, false])('reports native support as %s', (isSupported) => {
  installPictureInPictureBridge(isSupported);

  expect(createPictureInPictureService().isSupported).toBe(isSupported);
});

test('stays inactive until the OS has opened the window', () => {
  const bridge = installPictureInPictureBridge();
  const pictureInPicture = createPictureInPictureService();

  pictureInPicture.start();

  expect(bridge.start).toHaveBeenCalledTimes(1);
  expect(pictureInPicture.state.getValue()).toBe('inactive');
});

test("follows the OS's events with the platform's window type", () => {
  const bridge = installPictureInPictureBridge();
  const listener = jest.fn();
  createPictureInPictureService().state.subscribe(listener);

  bridge.emit('onPictureInPictureChange', { isActive: true });
  bridge.emit('onPictureInPictureChange', { isActive: false });

  expect(listener.mock.calls).toEqual([[Platform.OS === 'ios' ? 'videoWindow' : 'appWindow'], ['inactive']]);
});
