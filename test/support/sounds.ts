import type { FakePickedFile, FakeSoundFiles } from '../../dev/fakes/soundFiles';
import { unlockGranted } from '../../src/features/entitlement/entitlementSlice';
import { importSound, type ImportResult } from '../../src/features/sounds/importCommands';
import { playTrack, setPlaybackVolume } from '../../src/features/sounds/playbackCommands';
import { selectPlayback } from '../../src/features/sounds/soundsSlice';
import type { AppDispatch } from '../../src/features/store';
import { createTestNetwork } from './devices';
import { launchApp } from './sessions';

/** One app without screens, with the full unlock. */
export function launchUnlockedApp() {
  const network = createTestNetwork();
  const app = launchApp(network.addDevice());
  app.dispatch(unlockGranted());
  return { ...app, advanceTime: network.clock.advanceTime };
}

export const playRain = () => playTrack({ trackId: 'rain', isUnlocked: false });

/** Rain has faded in to full volume. */
export async function launchPlayingApp() {
  const app = launchUnlockedApp();
  app.dispatch(setPlaybackVolume(1));
  app.dispatch(playRain());
  await app.advanceTime(2_000);
  return { ...app, player: app.services.soundPlayer, isPlaying: () => app.select(selectPlayback).isPlaying };
}

/** Imports `file` as if the user had picked it. */
export function importFile(
  { dispatch, services }: { dispatch: AppDispatch; services: { soundFiles: FakeSoundFiles } },
  file: FakePickedFile,
): Promise<ImportResult> {
  services.soundFiles.setNextPick(file);
  return dispatch(importSound());
}
