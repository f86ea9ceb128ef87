/** The phone dev entry: the native services with the fake store and injectable faults, in the developer menu. */
import { registerRootComponent } from 'expo';
import { DevSettings } from 'react-native';

import { createApp } from '../../src/app/createApp';
import { DAY_MS, TRIAL_DAY_COUNT } from '../../src/features/entitlement/trial';
import { refreshTrial } from '../../src/features/entitlement/trialCommands';
import { createNativeServices } from '../../src/native/createNativeServices';
import { createFakePurchases, FAKE_STORE_BEHAVIORS } from '../fakes/purchases';
import { createFaultInjection } from './faultInjection';

const purchases = createFakePurchases();
const faults = createFaultInjection({ ...createNativeServices(), purchases });
const { App, store } = createApp(faults.services);

DevSettings.addMenuItem('Corrupt the next control frame', faults.corruptNextControlFrame);
DevSettings.addMenuItem('Corrupt the next media track', faults.corruptNextMediaTrack);
DevSettings.addMenuItem('Expire the trial', () => {
  faults.advanceWallTime(TRIAL_DAY_COUNT * DAY_MS);
  store.dispatch(refreshTrial());
});
for (const behavior of FAKE_STORE_BEHAVIORS) {
  DevSettings.addMenuItem(`Store: ${behavior}`, () => purchases.setBehavior(behavior));
}

registerRootComponent(App);
