import type { CleanupScope } from '../../cleanupScope';
import { pollBattery } from '../batteryPolling';
import { audioOutputSampled, deviceChanged } from '../deviceSlice';
import type { SessionContext } from '../sessionContext';

const OUTPUT_POLL_INTERVAL_MS = 1_000;

/** Keeps the Viewer's volume, audio route and battery in the store. */
export function sampleViewerDevice({ store, services }: SessionContext, scope: CleanupScope): void {
  const sampleOutput = () => store.dispatch(audioOutputSampled(services.audioSession.getOutput()));
  sampleOutput();
  scope.add(services.clock.setInterval(sampleOutput, OUTPUT_POLL_INTERVAL_MS));
  pollBattery(services, scope, (battery) => store.dispatch(deviceChanged({ battery })));
}
