import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { resetFileSystem } from '../../test/native/bridges/fileSystem';
import { installOsClassifiersBridge } from '../../test/native/bridges/mediaModuleBridges';
import { installTfliteBridge } from '../../test/native/bridges/tflite';
import { IMAGE_INPUT_SIZE, SOUND_WINDOW_SAMPLE_COUNT } from '../services/classifiers';
import { createClassifierService } from './classifiers';

const WINDOW = new Float32Array(SOUND_WINDOW_SAMPLE_COUNT);
const FRAME = {
  width: IMAGE_INPUT_SIZE,
  height: IMAGE_INPUT_SIZE,
  pixels: new Uint8Array(IMAGE_INPUT_SIZE * IMAGE_INPUT_SIZE * 3),
};
const YAMNET_CLASSES = { laughter: 13, sobbing: 19, babyCry: 20, cat: 76 };

function defineIosTests() {
  test('uses the OS classifiers and never imports react-native-fast-tflite', async () => {
    const bridge = installOsClassifiersBridge();
    bridge.detectPerson.mockResolvedValue(0.75);

    const classifier = await createClassifierService().loadImageClassifier();

    expect(await classifier.classify(FRAME, ['person'], 7)).toEqual([
      { type: 'person', confidence: 0.75, at: 7 },
    ]);
  });
}

function defineAndroidTests() {
  let bridge: ReturnType<typeof installTfliteBridge>;
  const loadSoundClassifier = () => createClassifierService().loadSoundClassifier();

  beforeEach(() => {
    resetFileSystem();
    bridge = installTfliteBridge();
  });

  test.each([
    ['sums the cry classes', { sobbing: 0.25, babyCry: 0.5 }, 0.75],
    ['limits the confidence to 1', { sobbing: 0.75, babyCry: 0.75 }, 1],
    ['reports no cry when laughter scores higher', { sobbing: 0.25, laughter: 0.5 }, 0],
    ['reports a cry when an animal class scores higher', { babyCry: 0.125, cat: 0.5 }, 0.125],
  ])('%s', async (_, scores, confidence) => {
    for (const [name, score] of Object.entries(scores)) {
      bridge.yamnet.outputs[0]![YAMNET_CLASSES[name as keyof typeof YAMNET_CLASSES]] = score;
    }

    expect(await (await loadSoundClassifier()).classify(WINDOW, 7)).toEqual([
      { type: 'cry', confidence, at: 7 },
    ]);
  });

  test('reports the highest person score and the highest cat or dog score', async () => {
    const scores = bridge.efficientDet.outputs[1]!;
    Object.assign(scores, { 0: 0.25, [19_205 * 90]: 0.75, [90 + 16]: 0.125, [180 + 17]: 0.5, [180 + 18]: 1 });
    const classifier = await createClassifierService().loadImageClassifier();

    expect(await classifier.classify(FRAME, ['person', 'pet'], 7)).toEqual([
      { type: 'person', confidence: 0.75, at: 7 },
      { type: 'pet', confidence: 0.5, at: 7 },
    ]);
  });

  test('sends only the bytes of an input that is a view of a larger buffer', async () => {
    const samples = new Float32Array(SOUND_WINDOW_SAMPLE_COUNT + 1).fill(0.5, 1).subarray(1);

    await (await loadSoundClassifier()).classify(samples, 0);

    expect(new Float32Array(bridge.yamnet.run.mock.calls[0]![0][0]!)).toEqual(samples.slice());
  });

  test('rejects an input of the wrong length', async () => {
    await expect((await loadSoundClassifier()).classify(WINDOW.subarray(1), 0)).rejects.toThrow('15599');
  });

  test('replaces a truncated copy of the model', async () => {
    new File(Paths.cache, 'yamnet.tflite').write('yam');

    await (await loadSoundClassifier()).classify(WINDOW, 0);

    expect(bridge.yamnet.run).toHaveBeenCalledTimes(1);
  });

  test('fails to load when the bundle has no model', async () => {
    new File(Paths.bundle, 'yamnet.tflite').delete();

    await expect(loadSoundClassifier()).rejects.toThrow('does not exist');
  });

  test('disposes the native model', async () => {
    (await loadSoundClassifier()).dispose();

    expect(bridge.yamnet.dispose).toHaveBeenCalledTimes(1);
  });
}

describe(`classifiers on ${Platform.OS}`, Platform.OS === 'ios' ? defineIosTests : defineAndroidTests);
