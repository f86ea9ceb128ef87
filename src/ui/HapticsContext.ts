import { createContext } from 'react';

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

/** Provides the function that plays a haptic. The default plays nothing. */
export const HapticsContext = createContext<(kind: HapticKind) => void>(() => {});
