import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../features/hooks';
import { useVideoStream } from '../../features/session/hooks';
import { selectIsVideoFresh } from '../../features/session/selectors';
import { useServices } from '../../services/ServicesContext';
import { layoutStyles } from '../../ui/layout';
import { createActivationProps } from '../shared/activationProps';
import { DetailedVideoCover, VideoCover } from './VideoCover';
import { ZoomableView } from './ZoomableView';

interface LiveVideoProps {
  aspectRatio: number;
  /** True while Android shows the whole app in a picture-in-picture window. */
  isPictureInPicture: boolean;
  onAspectRatioChange(aspectRatio: number): void;
  onTap(): void;
}

/** The Camera's picture while it is fresh, and a cover otherwise. */
export function LiveVideo({ aspectRatio, isPictureInPicture, onAspectRatioChange, onTap }: LiveVideoProps) {
  const { VideoView } = useServices().views;
  const stream = useVideoStream();
  const isFresh = useAppSelector(selectIsVideoFresh);
  const video = (
    <VideoView
      stream={isFresh ? stream : null}
      fit="contain"
      pictureInPictureCover={<VideoCover />}
      onSizeChange={({ width, height }) => onAspectRatioChange(width / height)}
      style={layoutStyles.fill}
    />
  );

  // Android runs no animation in picture-in-picture, so a zoom could not be reset there.
  if (isPictureInPicture)
    return (
      <>
        {video}
        {!isFresh && <VideoCover />}
      </>
    );

  return (
    <>
      <View
        accessible={isFresh}
        aria-hidden={!isFresh}
        role="img"
        aria-label="Live video"
        {...createActivationProps('Full screen', onTap)}
        style={StyleSheet.absoluteFill}
      >
        <ZoomableView aspectRatio={aspectRatio} onTap={onTap}>
          {video}
        </ZoomableView>
      </View>
      {!isFresh && <DetailedVideoCover />}
    </>
  );
}
