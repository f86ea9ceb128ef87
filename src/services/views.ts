import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MediaStream } from './webRtc';

export interface VideoSize {
  width: number;
  height: number;
}

export interface VideoViewProps {
  /** With null the view stays mounted and draws no frame. It never plays audio. */
  stream: MediaStream | null;
  fit: 'contain' | 'cover';
  isMirrored?: boolean;
  /**
   * Makes this view the source of picture-in-picture. A `videoWindow` shows this node instead of the
   * last frame while `stream` is null.
   */
  pictureInPictureCover?: ReactNode;
  /** Called with the upright frame size at the first frame and on each change. */
  onSizeChange?(size: VideoSize): void;
  style?: StyleProp<ViewStyle>;
}

export interface ScannerViewProps {
  /** Called for every frame that contains a QR code, so one code is reported many times. */
  onScan(text: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export interface ViewComponents {
  VideoView: ComponentType<VideoViewProps>;
  ScannerView: ComponentType<ScannerViewProps>;
}
