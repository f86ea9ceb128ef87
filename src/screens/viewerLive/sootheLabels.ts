import type { CameraStatus } from '../../protocol/controlMessage';

type Playback = CameraStatus['playback'];

export function isSoothing({ isPlaying, visual }: Playback): boolean {
  return isPlaying || visual !== 'off';
}

export function getSootheSubtitle(playback: Playback): string {
  if (playback.hasFailed) return 'The Camera couldn’t play that';
  return isSoothing(playback) ? 'Playing on the Camera' : 'Pick a sound, a light or both';
}

export function getStopLabel({ isPlaying, visual }: Playback): string {
  const parts = [isPlaying && 'sound', visual === 'stars' && 'stars', visual === 'nightLight' && 'light'];
  return `Stop ${parts.filter(Boolean).join(' and ')}`;
}
