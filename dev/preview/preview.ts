import { createTfliteClassifierService } from '../../src/native/tflite/tfliteClassifiers';
import type { CandidateAddressTable } from '../browser/peerConnection';
import { createRealTimeClock } from '../browser/realTimeClock';
import { createLan } from '../fakes/lan';
import { createLiteRtModelLoader } from '../liteRtRunner';
import { createSceneClassifiers } from '../scene/classifiers';
import { loadScenePicture } from '../scene/picture';
import { createScene } from '../scene/scene';
import { createPhone } from './phone';

export const PHONE_NAMES = ['left', 'right'] as const;
export type PhoneName = (typeof PHONE_NAMES)[number];

const PHONE_ADDRESSES = { left: '192.168.1.21', right: '192.168.1.22' };

export type Preview = Awaited<ReturnType<typeof createPreview>>;

declare global {
  interface Window {
    /** The automation handle of the preview page, for tests, screenshots and benchmarks. */
    preview: Preview;
  }
}

function createModelClassifiers() {
  return createTfliteClassifierService(
    createLiteRtModelLoader({
      wasmDirectory: '/litert/',
      resolveModel: async (fileName) => `/models/${fileName}`,
    }),
  );
}

export async function createPreview() {
  const clock = createRealTimeClock();
  const lan = createLan(clock);
  const scene = createScene();
  const picture = await loadScenePicture(scene);
  const hasModels: boolean = await (await fetch('/has-models')).json();
  const classifiers = hasModels ? createModelClassifiers() : createSceneClassifiers(scene);
  const addressTable: CandidateAddressTable = new Map();
  const environment = { clock, lan, scene, picture, classifiers, addressTable };

  return {
    clock,
    lan,
    scene,
    hasModels,
    left: createPhone(environment, PHONE_ADDRESSES.left, PHONE_ADDRESSES.right),
    right: createPhone(environment, PHONE_ADDRESSES.right, PHONE_ADDRESSES.left),
  };
}
