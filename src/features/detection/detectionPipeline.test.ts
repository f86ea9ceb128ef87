import { createDetectionFixture, createIntervalClassifier } from '../../../test/support/detectionFixture';
import { addObject, createRoomFrame, generateShapedNoise } from '../../../test/support/detectionSignals';
import { createScriptedClassifier } from '../../../test/support/scriptedClassifier';
import { DETECTOR_NAMES } from '../../protocol/moment';
import { LOAD_TIMEOUT_MS, RELOAD_DELAY_MS, REQUEST_TIMEOUT_MS } from './classifierSupervisor';
import { FRAME_TIMEOUT_MS } from './video/frameReader';

const ALL_DETECTORS = [...DETECTOR_NAMES];
const ROOM = createRoomFrame();

describe('classifier faults', () => {
  test.each([
    ['loadError', 1],
    ['loadTimeout', LOAD_TIMEOUT_MS / 1_000],
    ['requestError', 5],
    ['requestTimeout', REQUEST_TIMEOUT_MS / 1_000 + 1],
  ] as const)('reports the cry detector as unavailable after a %s, within %d s', async (fault, timeSec) => {
    const classifiers = createScriptedClassifier();
    classifiers.setFault('sound', fault);
    const { statuses, runUntil } = createDetectionFixture({ detectors: ALL_DETECTORS, classifiers });

    await runUntil(timeSec);

    expect(statuses).toMatchObject([{ unavailableDetectors: ['cry'] }]);
  });

  test('reports only the enabled image detectors when the image classifier stops responding', async () => {
    const { classifiers, statuses, runUntil } = createDetectionFixture({
      detectors: ['cry', 'motion', 'person', 'empty'],
    });
    await runUntil(10);

    classifiers.setFault('image', 'requestTimeout');
    await runUntil(20);

    expect(statuses).toMatchObject([{ unavailableDetectors: ['person', 'empty'] }]);
  });

  test('keeps the other detectors running while the sound classifier is unavailable', async () => {
    const classifiers = createIntervalClassifier('person', [[0, 60]]);
    classifiers.setFault('sound', 'loadError');
    const { getMomentTypes, runUntil } = createDetectionFixture({
      detectors: ALL_DETECTORS,
      classifiers,
      audio: generateShapedNoise(20, (timeSec) => (timeSec < 10 ? -60 : -25)),
      getFrame: (timeSec) => (timeSec < 5 ? ROOM : addObject(ROOM, { fraction: 0.1 })),
    });

    await runUntil(20);

    expect(getMomentTypes()).toEqual(['person', 'motion', 'loudSound']);
  });

  test('detects crying while the image classifier is unavailable', async () => {
    const classifiers = createIntervalClassifier('cry', [[5, 10]]);
    classifiers.setFault('image', 'loadError');
    const { getMomentTypes, runUntil } = createDetectionFixture({ detectors: ALL_DETECTORS, classifiers });

    await runUntil(10);

    expect(getMomentTypes()).toEqual(['cry']);
  });

  test('reloads a failed classifier and reports it as available', async () => {
    const { classifiers, statuses, runUntil } = createDetectionFixture({ detectors: ['cry'] });
    classifiers.setFault('sound', 'requestTimeout');
    await runUntil(6);

    classifiers.setFault('sound', null);
    await runUntil(6 + RELOAD_DELAY_MS / 1_000);

    expect(statuses.map((status) => status.unavailableDetectors)).toEqual([['cry'], []]);
    expect(classifiers.getLoadedCount('sound')).toBe(1);
  });

  test('stays unavailable while reloads succeed and requests still fail', async () => {
    const { classifiers, statuses, runUntil } = createDetectionFixture({ detectors: ['cry'] });

    classifiers.setFault('sound', 'requestError');
    await runUntil(60);

    expect(statuses).toMatchObject([{ unavailableDetectors: ['cry'] }]);
  });

  test('tolerates one rejected request', async () => {
    const { classifiers, statuses, runUntil } = createDetectionFixture({ detectors: ['cry'] });

    classifiers.setFault('sound', 'requestError');
    await runUntil(1);
    classifiers.setFault('sound', null);
    await runUntil(20);

    expect(statuses).toEqual([]);
  });
});

test('reports the video detectors as unavailable while the tap delivers no frame', async () => {
  const outageEndSec = FRAME_TIMEOUT_MS / 1_000 + 2;
  const { statuses, runUntil } = createDetectionFixture({
    detectors: ALL_DETECTORS,
    getFrame: (timeSec) => (timeSec < outageEndSec ? null : ROOM),
  });

  await runUntil(outageEndSec + 2);

  expect(statuses.map((status) => status.unavailableDetectors)).toEqual([
    ['motion', 'person', 'empty', 'pet'],
    [],
  ]);
});

describe('disabled detectors', () => {
  test('load no classifier and read no frame', async () => {
    const getFrame = jest.fn(() => ROOM);
    const { classifiers, runUntil } = createDetectionFixture({ detectors: [], getFrame });

    await runUntil(10);

    expect([classifiers.getLoadedCount('sound'), classifiers.getLoadedCount('image')]).toEqual([0, 0]);
    expect(getFrame).not.toHaveBeenCalled();
  });

  test('load no image classifier for motion alone', async () => {
    const { classifiers, runUntil } = createDetectionFixture({ detectors: ['motion'] });

    await runUntil(10);

    expect(classifiers.getLoadedCount('image')).toBe(0);
  });
});

describe('dispose', () => {
  test('releases the timers, the classifiers and the tap', async () => {
    const { clock, captureTap, classifiers, pipeline, runUntil } = createDetectionFixture({
      detectors: ALL_DETECTORS,
      classifiers: createIntervalClassifier('cry', [[0, 60]]),
    });
    await runUntil(10);

    pipeline.dispose();

    expect(clock.getTimerCount()).toBe(0);
    expect([classifiers.getLoadedCount('sound'), classifiers.getLoadedCount('image')]).toEqual([0, 0]);
    expect(captureTap.isStarted()).toBe(false);
  });

  test('releases a classifier that finishes loading afterwards', async () => {
    const { classifiers, pipeline, runUntil } = createDetectionFixture({ detectors: ALL_DETECTORS });

    pipeline.dispose();
    await runUntil(1);

    expect([classifiers.getLoadedCount('sound'), classifiers.getLoadedCount('image')]).toEqual([0, 0]);
  });
});
