import { useContentWidth } from '../../ui/layout';

const MIN_REGULAR_CONTENT_WIDTH = 320;

/** True on the smallest phones, where decoration gives way to text and 48 pt targets. */
export function useIsNarrow(): boolean {
  return useContentWidth() < MIN_REGULAR_CONTENT_WIDTH;
}
