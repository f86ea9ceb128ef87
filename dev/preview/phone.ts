import type { createApp } from '../../src/app/createApp';
import type { ClassifierService } from '../../src/services/classifiers';
import type { Clock } from '../../src/services/clock';
import { createObservableValue } from '../../src/services/observable';
import type { Services } from '../../src/services/services';
import { createAudibleAlertOutput } from '../browser/alertOutput';
import type { CandidateAddressTable } from '../browser/peerConnection';
import type { ScannerInput } from '../browser/ScannerView';
import { createBrowserSoundFiles } from '../browser/soundFiles';
import { createBrowserSoundPlayer } from '../browser/soundPlayer';
import { createBrowserWebRtc } from '../browser/webRtc';
import { createDeviceFakes } from '../fakes/deviceFakes';
import type { createLan } from '../fakes/lan';
import { createWifiInterface } from '../fakes/localNetwork';
import { createPortableCrypto } from '../fakes/portableCrypto';
import { createFakePurchases } from '../fakes/purchases';
import { createMemoryStorage } from '../fakes/storage';
import { createSceneCamera } from '../scene/camera';
import { createSceneMicrophone } from '../scene/microphone';
import type { ScenePicture } from '../scene/picture';
import type { Scene } from '../scene/scene';

interface PhoneEnvironment {
  clock: Clock;
  lan: ReturnType<typeof createLan>;
  scene: Scene;
  picture: ScenePicture;
  classifiers: ClassifierService;
  addressTable: CandidateAddressTable;
}

export type Phone = ReturnType<typeof createPhone>;

/** The hardware of one phone. It outlives the iframe that runs the app. */
export function createPhone(environment: PhoneEnvironment, address: string, peerAddress: string) {
  const { clock, lan, scene, picture, classifiers, addressTable } = environment;
  const host = lan.addHost(address);
  const camera = createSceneCamera(scene, picture);
  const microphone = createSceneMicrophone(scene);
  const soundFiles = createBrowserSoundFiles();
  const dropsFramesWhileUnreachable = createObservableValue(true);
  const fakes = createDeviceFakes(clock);
  fakes.localNetwork.interfaces.setValue([createWifiInterface(address)]);
  fakes.captureTap.setAudioSource(microphone.audioSource);
  fakes.captureTap.setFrameSource(camera.frameSource);

  function setMicrophoneMuted(isMuted: boolean): void {
    fakes.captureTap.setMicrophoneMuted(isMuted);
    microphone.setMuted(isMuted);
  }

  function isLinkUp(): boolean {
    return !dropsFramesWhileUnreachable.getValue() || lan.canReach(address, peerAddress);
  }

  const services = {
    ...fakes,
    alertOutput: createAudibleAlertOutput(fakes.alertOutput),
    captureTap: { ...fakes.captureTap, setMicrophoneMuted },
    classifiers,
    clock,
    crypto: createPortableCrypto(),
    purchases: createFakePurchases(),
    soundFiles,
    soundPlayer: createBrowserSoundPlayer(soundFiles),
    storage: createMemoryStorage(),
    tcp: host.tcp,
    webRtc: createBrowserWebRtc({ address, addressTable, camera, microphone, isLinkUp }),
  } satisfies Omit<Services, 'views'>;

  return {
    services,
    host,
    /** A page cannot drop UDP packets. Set this to false when DevTools drops them instead. */
    dropsFramesWhileUnreachable,
    size: createObservableValue({ width: 390, height: 844 }),
    textScale: createObservableValue(1),
    scannerInput: createObservableValue<ScannerInput>({ kind: 'otherPhone' }),
    /** The running app. Reloading the phone's iframe launches a new one on the same storage. */
    app: null as ReturnType<typeof createApp> | null,
    setWifiConnected(isConnected: boolean): void {
      host.setLinkUp(isConnected);
      fakes.localNetwork.interfaces.setValue(isConnected ? [createWifiInterface(address)] : []);
    },
  };
}
