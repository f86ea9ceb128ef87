import type { ComponentProps } from 'react';

import { DETECTOR_LABELS } from '../../features/alerts/messages';
import { useAppSelector } from '../../features/hooks';
import type { RootState } from '../../features/rootReducer';
import { selectCameraStatus } from '../../features/session/cameraStatusSlice';
import { selectLatestMoment } from '../../features/session/momentsSlice';
import { selectLiveStatus, selectTalkStatus } from '../../features/session/selectors';
import { selectQuietSinceMs, selectSoundHistory } from '../../features/session/soundLevelSlice';
import { selectViewer } from '../../features/session/viewerSlice';
import { formatDuration } from '../../ui/format';
import { Text } from '../../ui/Text';
import { useElapsedSeconds } from '../shared/useElapsedSeconds';
import { useTimeOfDayFormat } from '../shared/useTimeOfDayFormat';

type TextStyleProps = Pick<ComponentProps<typeof Text>, 'variant' | 'color' | 'isCentered' | 'maxScale'>;

/** The headline that replaces the quiet time. Null while the room is audible and calm. */
function selectHeadlineOverride(state: RootState): string | null {
  const status = selectLiveStatus(state);
  const talkStatus = selectTalkStatus(state);
  if (status === 'paused') return 'Monitoring paused';
  if (talkStatus === 'talking') return 'You’re talking';
  if (talkStatus === 'connecting') return 'One moment…';
  if (status === 'noAudio' || status === 'noSignal' || status === 'reconnecting')
    return 'Can’t hear the room';
  if (selectViewer(state).audio !== 'fresh') return 'Waiting for sound';
  return selectSoundHistory(state).at(-1)?.kind === 'alert' ? 'Sound in the room' : null;
}

function selectDetailOverride(state: RootState): string | null {
  const talkStatus = selectTalkStatus(state);
  const { unavailableDetectors } = selectCameraStatus(state);
  if (talkStatus === 'talking') return 'The room is muted until you let go.';
  if (talkStatus === 'connecting') return 'Your voice isn’t going through yet.';
  if (selectViewer(state).isMuted) return 'Muted. Alerts still come through.';
  if (unavailableDetectors.length === 0) return null;
  return `Unavailable: ${unavailableDetectors.map((name) => DETECTOR_LABELS[name]).join(', ')}`;
}

export function RoomHeadline(props: TextStyleProps) {
  const override = useAppSelector(selectHeadlineOverride);
  const initialText = useAppSelector((state) => (selectViewer(state).isMuted ? 'Sound is off' : 'Listening'));
  const quietSec = useElapsedSeconds(useAppSelector(selectQuietSinceMs), 60);
  return (
    <Text role="heading" {...props}>
      {override ?? (quietSec > 0 ? `Quiet for ${formatDuration(quietSec)}` : initialText)}
    </Text>
  );
}

export function RoomDetail(props: TextStyleProps) {
  const override = useAppSelector(selectDetailOverride);
  const moment = useAppSelector(selectLatestMoment);
  const formatTime = useTimeOfDayFormat();
  const momentText = moment && `Last Moment: ${moment.text.toLowerCase()} at ${formatTime(moment.at)}`;
  return (
    <Text color="textSecondary" {...props}>
      {override ?? momentText ?? 'No Moments yet'}
    </Text>
  );
}
