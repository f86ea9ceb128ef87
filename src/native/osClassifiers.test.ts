import { installOsClassifiersBridge } from '../../test/native/bridges/mediaModuleBridges';
import { createOsClassifierService } from './osClassifiers';

const FRAME = { width: 2, height: 2, pixels: new Uint8Array(12) };

function createFixture() {
  return { bridge: installOsClassifiersBridge(), classifiers: createOsClassifierService() };
}

test('fails to load when the OS cannot classify sound', async () => {
  const { bridge, classifiers } = createFixture();
  bridge.classifySound.mockRejectedValue(new Error('no result'));

  await expect(classifiers.loadSoundClassifier()).rejects.toThrow('no result');
});

test('sends only the bytes of a window that is a view of a larger buffer', async () => {
  const { bridge, classifiers } = createFixture();
  const classifier = await classifiers.loadSoundClassifier();

  await classifier.classify(Float32Array.of(1, 2, 3, 4).subarray(1, 3), 0);

  const expectedBytes = new Uint8Array(Float32Array.of(2, 3).buffer);
  expect(bridge.classifySound).toHaveBeenLastCalledWith(expectedBytes, 16_000, 'baby_crying');
});

test.each([
  [0, 0],
  [0.3, 0.05],
  [1, 1],
])("maps a cry confidence of %d to %d on YAMNet's scale", async (osConfidence, expectedConfidence) => {
  const { bridge, classifiers } = createFixture();
  const classifier = await classifiers.loadSoundClassifier();
  bridge.classifySound.mockResolvedValue(osConfidence);

  expect(await classifier.classify(new Float32Array(8), 42)).toEqual([
    { type: 'cry', confidence: expect.closeTo(expectedConfidence), at: 42 },
  ]);
});

test('returns one classification for each requested image class', async () => {
  const { bridge, classifiers } = createFixture();
  bridge.detectPerson.mockResolvedValue(0.7);
  const classifier = await classifiers.loadImageClassifier();

  expect(await classifier.classify(FRAME, ['person', 'pet'], 42)).toEqual([
    { type: 'person', confidence: 0.7, at: 42 },
    { type: 'pet', confidence: 0, at: 42 },
  ]);
});

test('runs no pet request unless pets are requested', async () => {
  const { bridge, classifiers } = createFixture();

  await (await classifiers.loadImageClassifier()).classify(FRAME, ['person'], 0);

  expect(bridge.detectPet).not.toHaveBeenCalled();
});
