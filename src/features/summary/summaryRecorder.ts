import type { Unsubscribe } from '../../services/observable';
import type { Services } from '../../services/services';
import type { CleanupScope } from '../cleanupScope';
import type { RootState } from '../rootReducer';
import { selectIsAudioFailed } from '../session/selectors';
import { selectIsStarted, type EndReason } from '../session/sessionSlice';
import { runWhile, type StoreApi } from '../store';
import { countMoments, summaryRecord, type SessionSummary } from './sessionSummary';
import { storedSummaryOpened, summaryRecorded } from './summarySlice';

const CHECKPOINT_INTERVAL_MS = 15_000;

interface Gap {
  startMs: number;
  /** Null while the gap lasts. */
  endMs: number | null;
}

function selectIsUnmonitored(state: RootState): boolean {
  return state.session.state === 'reconnecting' || state.session.isPaused || selectIsAudioFailed(state);
}

function convertToSeconds(durationMs: number): number {
  return Math.round(durationMs / 1000);
}

function recordSession(store: StoreApi, { clock, storage }: Services, scope: CleanupScope): void {
  const { id: sessionId, role, startedAt, startedAtMs, detectors } = store.getState().session;
  if (sessionId === null || role === null || startedAt === null || startedAtMs === null) {
    throw new Error(`Started session ${sessionId} lacks id, role, startedAt or startedAtMs`);
  }
  const gaps: Gap[] = [];

  const createSummary = (endReason: EndReason): SessionSummary => {
    const { moments } = store.getState();
    const nowMs = clock.getMonotonicMs();
    return {
      sessionId,
      role,
      startedAt,
      endedAt: new Date(Date.parse(startedAt) + nowMs - startedAtMs).toISOString(),
      durationSec: convertToSeconds(nowMs - startedAtMs),
      detectors,
      counts: countMoments(moments),
      moments,
      gaps: gaps.map(({ startMs, endMs }) => ({
        offsetSec: convertToSeconds(startMs - startedAtMs),
        durationSec: convertToSeconds((endMs ?? nowMs) - startMs),
      })),
      endReason,
    };
  };

  function saveCheckpoint(): boolean {
    return summaryRecord.save(storage, { summary: createSummary('lost'), isCheckpoint: true });
  }

  // The previous Summary must not survive a Start, even when the disk is full.
  if (!saveCheckpoint()) summaryRecord.remove(storage);
  scope.add(clock.setInterval(saveCheckpoint, CHECKPOINT_INTERVAL_MS));

  scope.add(
    runWhile(store, selectIsUnmonitored, (gapScope) => {
      const detectedStartMs = store.getState().session.outage?.lastMessageAtMs ?? clock.getMonotonicMs();
      const gap: Gap = { startMs: Math.max(detectedStartMs, gaps.at(-1)?.endMs ?? startedAtMs), endMs: null };
      gaps.push(gap);
      gapScope.add(() => (gap.endMs = clock.getMonotonicMs()));
    }),
  );

  scope.add(() => {
    const { endReason } = store.getState().session;
    // Without a reason the app itself is being disposed, and the checkpoint stands.
    if (endReason === null) return;
    const summary = createSummary(endReason);
    const hasSaveFailed = !summaryRecord.save(storage, { summary, isCheckpoint: false });
    // A remaining checkpoint would report this session as lost at the next launch.
    if (hasSaveFailed) summaryRecord.remove(storage);
    store.dispatch(summaryRecorded({ summary, hasSaveFailed }));
  });
}

function loadSummary(store: StoreApi, { storage }: Services): void {
  const record = summaryRecord.load(storage);
  if (record === null) return;
  store.dispatch(summaryRecorded({ summary: record.summary, hasSaveFailed: false }));
  if (!record.isCheckpoint) return;
  summaryRecord.save(storage, { ...record, isCheckpoint: false });
  store.dispatch(storedSummaryOpened());
}

/** Loads the stored Summary, checkpoints each started session and stores its Summary at the end. */
export function startSummaryRecorder(store: StoreApi, services: Services): Unsubscribe {
  loadSummary(store, services);
  return runWhile(store, selectIsStarted, (scope) => recordSession(store, services, scope));
}
