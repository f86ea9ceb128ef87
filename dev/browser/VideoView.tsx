import { type SyntheticEvent, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { VideoViewProps } from '../../src/services/views';

export function VideoView({ stream, fit, isMirrored = false, onSizeChange, style }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    videoRef.current!.srcObject = stream as MediaStream | null;
  }, [stream]);

  function handleResize({ currentTarget: { videoWidth, videoHeight } }: SyntheticEvent<HTMLVideoElement>) {
    if (videoWidth > 0) onSizeChange?.({ width: videoWidth, height: videoHeight });
  }

  return (
    <View style={style}>
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        muted
        onResize={handleResize}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: fit,
          scale: isMirrored ? '-1 1' : '1',
        }}
      />
    </View>
  );
}
