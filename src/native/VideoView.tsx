import { MediaStream, RTCView } from '@livekit/react-native-webrtc';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureInPictureSourceView, requirePictureInPictureModule } from '../../modules/picture-in-picture';
import type { VideoSize, VideoViewProps } from '../services/views';
import { logRejection } from './logRejection';

/** The cover is laid out with this longer side, in points, and then scaled to the window. */
const COVER_LENGTH = 240;
const INITIAL_VIDEO_SIZE: VideoSize = { width: 4, height: 3 };

interface PictureInPictureSourceProps {
  streamUrl: string | null;
  videoSize: VideoSize;
  cover: ReactNode;
}

/** Gives the picture-in-picture window the video's aspect ratio and, on iOS, its content. */
function PictureInPictureSource({ streamUrl, videoSize, cover }: PictureInPictureSourceProps) {
  const scale = COVER_LENGTH / Math.max(videoSize.width, videoSize.height);
  const width = Math.round(videoSize.width * scale);
  const height = Math.round(videoSize.height * scale);

  useEffect(() => {
    logRejection(
      'PictureInPicture.setContentSize',
      requirePictureInPictureModule().setContentSize(width, height),
    );
  }, [width, height]);

  if (PictureInPictureSourceView === null) return null;
  return (
    <PictureInPictureSourceView streamUrl={streamUrl} style={StyleSheet.absoluteFill}>
      <View collapsable={false} style={{ width, height }}>
        {cover}
      </View>
    </PictureInPictureSourceView>
  );
}

export function VideoView({
  stream,
  fit,
  isMirrored,
  pictureInPictureCover,
  onSizeChange,
  style,
}: VideoViewProps) {
  const [videoSize, setVideoSize] = useState(INITIAL_VIDEO_SIZE);
  const streamUrl = stream instanceof MediaStream ? stream.toURL() : null;

  function handleDimensionsChange({ nativeEvent: { width, height } }: { nativeEvent: VideoSize }) {
    if (width === 0 || height === 0) return;
    setVideoSize({ width, height });
    onSizeChange?.({ width, height });
  }

  return (
    <View pointerEvents="none" style={style}>
      {/* A new native view per stream: the library resolves URLs asynchronously and can keep the old track. */}
      {streamUrl !== null && (
        <RTCView
          key={streamUrl}
          streamURL={streamUrl}
          objectFit={fit}
          mirror={isMirrored}
          onDimensionsChange={handleDimensionsChange}
          style={StyleSheet.absoluteFill}
        />
      )}
      {pictureInPictureCover !== undefined && (
        <PictureInPictureSource streamUrl={streamUrl} videoSize={videoSize} cover={pictureInPictureCover} />
      )}
    </View>
  );
}
