import { runMeasurement } from '../../bench/detection';
import type { MeasurementName } from '../../bench/detectionWorker';

const TIMEOUT_MS = 900_000;

// Each measurement runs in its own process, so the tests are concurrent.
test.concurrent.each<[string, MeasurementName]>([
  ['cry recall, false positives and latency', 'cryWithoutBaseline'],
  ['presence, empty frames and motion', 'video'],
  ['bundled tracks at the microphone', 'trackAlerts'],
])(
  'meets the targets for %s',
  async (_, measurementName) => {
    const results = await runMeasurement(measurementName);

    expect(results).not.toHaveLength(0);
    expect(results.filter(({ isTargetMet }) => !isTargetMet)).toEqual([]);
  },
  TIMEOUT_MS,
);
