import type { ObservableValue } from './observable';

/** Android shrinks the whole app (`appWindow`). iOS floats only the video view (`videoWindow`). */
export type PictureInPictureState = 'inactive' | 'appWindow' | 'videoWindow';

export interface PictureInPictureService {
  isSupported: boolean;
  state: ObservableValue<PictureInPictureState>;
  start(): void;
  /** While enabled, leaving the app starts picture-in-picture. Disabling closes an open window. */
  setEnabled(isEnabled: boolean): void;
}
