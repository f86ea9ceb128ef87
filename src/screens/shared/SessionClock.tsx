import type { ComponentProps } from 'react';

import { useAppSelector } from '../../features/hooks';
import { selectSession } from '../../features/session/sessionSlice';
import { formatClock } from '../../ui/format';
import { Text } from '../../ui/Text';
import { useElapsedSeconds } from './useElapsedSeconds';

/** The time since Start. Only this text re-renders each second. */
export function SessionClock(props: Pick<ComponentProps<typeof Text>, 'variant' | 'color' | 'maxScale'>) {
  const startedAtMs = useAppSelector((state) => selectSession(state).startedAtMs);
  const elapsedSec = useElapsedSeconds(startedAtMs ?? 0);
  return (
    <Text role="timer" isTabular {...props}>
      {formatClock(startedAtMs === null ? 0 : elapsedSec)}
    </Text>
  );
}
