// The bridge must load before the adapter imports the library.
import { installWebRtcBridge } from './bridges/webRtcBridge';
import { createManualClock } from '../../dev/fakes/manualClock';
import { createCameraSupervisor } from '../../src/native/cameraSupervisor';
import { createWebRtcService } from '../../src/native/webRtc';
import { installCaptureTapBridge, installLocalNetworkBridge } from './bridges/mediaModuleBridges';

/** The production WebRTC adapter and the library's JavaScript layer, over fresh native bridges. */
export function createWebRtcFixture() {
  const bridge = installWebRtcBridge();
  const captureTapBridge = installCaptureTapBridge();
  const localNetworkBridge = installLocalNetworkBridge();
  const clock = createManualClock();
  const cameraSupervisor = createCameraSupervisor(clock);
  return {
    bridge,
    captureTapBridge,
    localNetworkBridge,
    clock,
    cameraSupervisor,
    webRtc: createWebRtcService(cameraSupervisor),
  };
}
