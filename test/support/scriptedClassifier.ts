import type { Classification, ClassifierService } from '../../src/services/classifiers';

type ClassifierKind = 'sound' | 'image';

/** `loadError` and `loadTimeout` affect the next load; the others affect every request. */
type ClassifierFault = 'loadError' | 'loadTimeout' | 'requestError' | 'requestTimeout';

interface ScriptedClassifier extends ClassifierService {
  addEvents(events: Classification[]): void;
  /** Reports `type` from monotonic time `startMs` for `durationMs`, by default without an end. */
  scheduleDetection(type: Classification['type'], startMs: number, durationMs?: number): void;
  /** Null restores normal operation. A request or load that already hangs never settles. */
  setFault(kind: ClassifierKind, fault: ClassifierFault | null): void;
  getRequestCount(kind: ClassifierKind): number;
  /** Classifiers that were loaded and not disposed. */
  getLoadedCount(kind: ClassifierKind): number;
}

/**
 * A classifier service that ignores its input and replays `initialEvents`. An event sets the confidence of
 * its type from monotonic time `at` until the next event of that type. Before the first it is 0.
 */
export function createScriptedClassifier(initialEvents: Classification[] = []): ScriptedClassifier {
  const events: Classification[] = [];
  const faults: Record<ClassifierKind, ClassifierFault | null> = { sound: null, image: null };
  const requestCounts = { sound: 0, image: 0 };
  const loadedCounts = { sound: 0, image: 0 };

  function addEvents(newEvents: Classification[]): void {
    events.push(...newEvents);
    events.sort((first, second) => first.at - second.at);
  }

  async function applyFault(kind: ClassifierKind, stage: 'load' | 'request'): Promise<void> {
    if (faults[kind] === `${stage}Error`) {
      throw new Error(`Scripted ${stage} error in the ${kind} classifier`);
    }
    if (faults[kind] === `${stage}Timeout`) {
      await new Promise(() => {});
    }
  }

  async function replayEvents(kind: ClassifierKind, types: Classification['type'][], at: number) {
    requestCounts[kind] += 1;
    await applyFault(kind, 'request');
    return types.map((type) => {
      const event = events.findLast((candidate) => candidate.type === type && candidate.at <= at);
      return { type, confidence: event?.confidence ?? 0, at };
    });
  }

  /** Resolves with the classifier's `dispose` method. */
  async function loadClassifier(kind: ClassifierKind): Promise<() => void> {
    await applyFault(kind, 'load');
    loadedCounts[kind] += 1;
    return () => {
      loadedCounts[kind] -= 1;
    };
  }

  addEvents(initialEvents);

  return {
    addEvents,
    scheduleDetection: (type, startMs, durationMs = Infinity) =>
      addEvents([
        { type, confidence: 0.9, at: startMs },
        { type, confidence: 0, at: startMs + durationMs },
      ]),
    setFault(kind, fault) {
      faults[kind] = fault;
    },
    getRequestCount: (kind) => requestCounts[kind],
    getLoadedCount: (kind) => loadedCounts[kind],
    loadSoundClassifier: async () => ({
      classify: (_samples, at) => replayEvents('sound', ['cry'], at),
      dispose: await loadClassifier('sound'),
    }),
    loadImageClassifier: async () => ({
      classify: (_frame, types, at) => replayEvents('image', types, at),
      dispose: await loadClassifier('image'),
    }),
  };
}
