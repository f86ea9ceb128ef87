import type { AppVisibility, BackgroundActivity, BackgroundService } from '../../src/services/background';
import { createObservableValue, type MutableObservableValue } from '../../src/services/observable';

interface FakeBackground extends BackgroundService {
  visibility: MutableObservableValue<AppVisibility>;
  getActivity(): BackgroundActivity;
  /** While true, `setActivity` rejects every activity except `none`. */
  setActivityRefused(isRefused: boolean): void;
}

export function createFakeBackground(): FakeBackground {
  let currentActivity: BackgroundActivity = 'none';
  let isActivityRefused = false;

  return {
    async setActivity(activity) {
      if (isActivityRefused && activity !== 'none') throw new Error(`activity ${activity} was refused`);
      currentActivity = activity;
    },
    visibility: createObservableValue<AppVisibility>('foreground'),
    getActivity: () => currentActivity,
    setActivityRefused(isRefused) {
      isActivityRefused = isRefused;
    },
  };
}
