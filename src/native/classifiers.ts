import { Platform } from 'react-native';

import type { ClassifierService } from '../services/classifiers';
import { createOsClassifierService } from './osClassifiers';
import { loadBundledModel } from './tflite/fastTfliteLoader';
import { createTfliteClassifierService } from './tflite/tfliteClassifiers';

/** iOS has built-in sound and image classifiers. Android has none, so it runs two bundled models. */
export function createClassifierService(): ClassifierService {
  return Platform.OS === 'ios'
    ? createOsClassifierService()
    : createTfliteClassifierService(loadBundledModel);
}
