import type { AudioMode } from '../../services/audioSession';
import type { BackgroundActivity } from '../../services/background';
import type { Clock } from '../../services/clock';
import { observeValue, type Unsubscribe } from '../../services/observable';
import type { Services } from '../../services/services';
import { createCleanupScope } from '../cleanupScope';
import type { RootState } from '../rootReducer';
import { selectIsPlaybackRequested } from '../sounds/soundsSlice';
import { observeState, type StoreApi } from '../store';
import { deviceChanged } from './deviceSlice';
import { selectIsEndUnacknowledged, selectIsSessionOpen, selectIsViewerStarted } from './selectors';

const RETRY_INTERVAL_MS = 3_000;

function selectActiveRole(state: RootState): 'camera' | 'viewer' | null {
  // An end alarm needs the audio session and the process until the user responds.
  if (selectIsEndUnacknowledged(state)) return 'viewer';
  if (!selectIsSessionOpen(state)) return null;
  // Android refuses a camera or microphone service until both permissions are granted.
  const { step } = state.pairing;
  return step === 'requestingPermissions' || step === 'permissionDenied' ? null : state.session.role;
}

function selectAudioMode(state: RootState): AudioMode {
  const role = selectActiveRole(state);
  if (role === 'viewer' && state.viewer.isTalkPressed) return 'viewerTalk';
  return role ?? (selectIsPlaybackRequested(state) ? 'sleepSounds' : 'idle');
}

function selectBackgroundActivity(state: RootState): BackgroundActivity {
  const role = selectActiveRole(state);
  if (role === 'viewer' && state.session.state === 'waiting') return 'none';
  return role ?? (selectIsPlaybackRequested(state) ? 'sleepSounds' : 'none');
}

interface SettingOptions<Value> {
  selectValue(state: RootState): Value;
  applyValue(value: Value): Promise<void>;
  failureField: 'hasAudioModeFailed' | 'hasBackgroundActivityFailed';
}

/** Keeps an OS setting equal to a selected value. A refusal is recorded in the store and retried. */
function synchronizeSetting<Value>(
  store: StoreApi,
  clock: Clock,
  { selectValue, applyValue, failureField }: SettingOptions<Value>,
): Unsubscribe {
  let scope = createCleanupScope();

  async function applyCurrentValue(): Promise<void> {
    scope.dispose();
    const attemptScope = (scope = createCleanupScope());
    const hasFailed = await applyValue(selectValue(store.getState())).then(
      () => false,
      () => true,
    );
    if (attemptScope.isDisposed()) return;
    store.dispatch(deviceChanged({ [failureField]: hasFailed }));
    if (hasFailed) attemptScope.add(clock.setTimeout(() => void applyCurrentValue(), RETRY_INTERVAL_MS));
  }

  const unsubscribe = observeState(store, selectValue, () => void applyCurrentValue());
  return () => {
    unsubscribe();
    scope.dispose();
  };
}

/** Owns the audio mode, the background activity, picture-in-picture and a session's keep-awake. */
export function startDeviceEffects(store: StoreApi, services: Services): Unsubscribe {
  const { audioSession, background, clock, display, pictureInPicture } = services;
  const scope = createCleanupScope();

  scope.add(
    observeValue(background.visibility, (visibility) => store.dispatch(deviceChanged({ visibility }))),
  );
  scope.add(
    observeValue(pictureInPicture.state, (state) =>
      store.dispatch(deviceChanged({ pictureInPicture: state })),
    ),
  );
  scope.add(
    synchronizeSetting(store, clock, {
      selectValue: selectAudioMode,
      applyValue: (mode) => audioSession.setMode(mode),
      failureField: 'hasAudioModeFailed',
    }),
  );
  scope.add(
    synchronizeSetting(store, clock, {
      selectValue: selectBackgroundActivity,
      applyValue: (activity) => background.setActivity(activity),
      failureField: 'hasBackgroundActivityFailed',
    }),
  );
  scope.add(
    observeState(
      store,
      (state) => selectIsSessionOpen(state) || selectIsEndUnacknowledged(state),
      (isKeptAwake) => display.setKeepAwake(isKeptAwake),
    ),
  );
  scope.add(
    observeState(store, selectIsViewerStarted, (isStarted) => pictureInPicture.setEnabled(isStarted)),
  );
  return scope.dispose;
}
