import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { installPictureInPictureBridge } from '../../test/native/bridges/mediaModuleBridges';
import { createWebRtcFixture } from '../../test/native/webRtcFixture';
import { openRoomCapture } from '../media/capture';
import { VideoView } from './VideoView';

const COVER = <Text>Video frozen</Text>;

async function createFixture() {
  const stream = await openRoomCapture(createWebRtcFixture().webRtc, 'user');
  return { stream, bridge: installPictureInPictureBridge() };
}

function findViewsWithProp(propName: string) {
  return screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && propName in props);
}

function emitDimensions(width: number, height: number) {
  fireEvent(findViewsWithProp('streamURL')[0]!, 'dimensionsChange', { nativeEvent: { width, height } });
}

test("renders the stream in the library's native view", async () => {
  const { stream } = await createFixture();

  render(<VideoView stream={stream} fit="contain" isMirrored />);

  expect(findViewsWithProp('streamURL')[0]?.props).toMatchObject({
    streamURL: stream.id,
    objectFit: 'contain',
    mirror: true,
  });
});

test('removes the native view, and with it the last frame, when the stream is null', async () => {
  const { stream } = await createFixture();
  render(<VideoView stream={stream} fit="contain" />);

  screen.rerender(<VideoView stream={null} fit="contain" />);

  expect(findViewsWithProp('streamURL')).toEqual([]);
});

test('reports each frame size except an empty one', async () => {
  const { stream } = await createFixture();
  const onSizeChange = jest.fn();
  render(<VideoView stream={stream} fit="contain" onSizeChange={onSizeChange} />);

  emitDimensions(0, 0);
  emitDimensions(720, 960);

  expect(onSizeChange.mock.calls).toEqual([[{ width: 720, height: 960 }]]);
});

test("gives picture-in-picture the video's aspect ratio", async () => {
  const { stream, bridge } = await createFixture();
  render(<VideoView stream={stream} fit="contain" pictureInPictureCover={COVER} />);

  emitDimensions(720, 960);

  expect(bridge.setContentSize).toHaveBeenLastCalledWith(180, 240);
});

test('is no picture-in-picture source without a cover', async () => {
  const { stream, bridge } = await createFixture();

  render(<VideoView stream={stream} fit="cover" />);

  expect(findViewsWithProp('streamUrl')).toEqual([]);
  expect(bridge.setContentSize).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('switches the video window to the cover when the stream is null', async () => {
    const { stream } = await createFixture();
    render(<VideoView stream={stream} fit="contain" pictureInPictureCover={COVER} />);

    screen.rerender(<VideoView stream={null} fit="contain" pictureInPictureCover={COVER} />);

    const [sourceView] = findViewsWithProp('streamUrl');
    expect(sourceView?.props.streamUrl).toBeNull();
    expect(sourceView).toContainElement(screen.getByText('Video frozen'));
  });
} else {
  test('does not draw the cover, because the window shows the whole screen', async () => {
    await createFixture();

    render(<VideoView stream={null} fit="contain" pictureInPictureCover={COVER} />);

    expect(screen.queryByText('Video frozen')).toBeNull();
  });
}
