import type { Scenario } from '../scenario';
import { alertScenario, faultScenario, warningScenario } from './alerts';
import { homeScenario, settingsScenario } from './home';
import { cameraActiveScenario, liveScenario, sootheScenario } from './live';
import { paywallScenario } from './paywall';
import { cameraSetupScenario, readyScenario, scanScenario } from './setup';
import { importScenario, sleepSoundsScenario } from './sleepSounds';
import { sessionEndScenario, summaryScenario } from './summary';

export const SCENARIOS: Scenario[] = [
  homeScenario,
  cameraSetupScenario,
  scanScenario,
  readyScenario,
  liveScenario,
  sootheScenario,
  alertScenario,
  warningScenario,
  faultScenario,
  cameraActiveScenario,
  sessionEndScenario,
  summaryScenario,
  sleepSoundsScenario,
  importScenario,
  paywallScenario,
  settingsScenario,
];
