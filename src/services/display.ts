export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface DisplayService {
  setKeepAwake(isKeptAwake: boolean): void;
  /** Overrides the brightness, 0 to 1, while the app is in the foreground. Null restores the user's level. */
  setBrightness(level: number | null): void;
  /** Phones are portrait unless this is true. Tablets always rotate. */
  setRotationAllowed(isAllowed: boolean): void;
  hideSplashScreen(): void;
  playHaptic(kind: HapticKind): void;
  uses24HourClock(): boolean;
}
