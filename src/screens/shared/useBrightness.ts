import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Overrides the screen brightness, 0 to 1, while the caller is mounted. */
export function useBrightness(level: number): void {
  const { display } = useServices();
  useEffect(() => {
    display.setBrightness(level);
    return () => display.setBrightness(null);
  }, [display, level]);
}
