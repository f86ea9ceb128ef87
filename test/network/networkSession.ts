import type { ChildProcess } from 'node:child_process';

import { waitUntil } from '../support/waitUntil';
import type { DeviceCommand, DeviceSnapshot, ThirdHostSnapshot } from './deviceProtocol';
import { createNamespaceNetwork, type NamespaceNetwork } from './namespaceNetwork';

/** Longer than the 60 s outage deadline. It only ends a hung test. */
const WAIT_TIMEOUT_MS = 120_000;

interface RemoteProcess<Snapshot> {
  /** Resolves with the latest snapshot once it satisfies `isExpected`. */
  waitForSnapshot(isExpected?: (snapshot: Snapshot) => boolean): Promise<Snapshot>;
  sendCommand(command: DeviceCommand): void;
  killProcess(): void;
}

export interface NetworkSession {
  network: NamespaceNetwork;
  camera: RemoteProcess<DeviceSnapshot>;
  viewer: RemoteProcess<DeviceSnapshot>;
  startThirdHost(): RemoteProcess<ThirdHostSnapshot>;
}

function observeProcess<Snapshot>(child: ChildProcess): RemoteProcess<Snapshot> {
  let snapshot: Snapshot | undefined;
  child.on('message', (message) => (snapshot = message as Snapshot));

  return {
    async waitForSnapshot(isExpected = () => true) {
      const isSatisfied = () => snapshot !== undefined && isExpected(snapshot);
      const hasExited = () => child.exitCode !== null || child.signalCode !== null;
      await waitUntil(() => isSatisfied() || hasExited(), WAIT_TIMEOUT_MS).catch((cause) => {
        throw new Error(`no snapshot satisfied ${isExpected}; the last is ${JSON.stringify(snapshot)}`, {
          cause,
        });
      });
      if (hasExited()) throw new Error(`${child.spawnargs.join(' ')} exited with code ${child.exitCode}`);
      return snapshot!;
    },
    sendCommand: (command) => void child.send(command),
    killProcess: () => void child.kill('SIGKILL'),
  };
}

/** Pairs two processes in new namespaces, starts monitoring, runs `scenario`, and removes everything. */
export async function runLiveSession(scenario: (session: NetworkSession) => Promise<void>): Promise<void> {
  const network = await createNamespaceNetwork();
  try {
    const camera = observeProcess<DeviceSnapshot>(
      network.spawnScript('camera', 'deviceProcess.ts', ['camera']),
    );
    const viewer = observeProcess<DeviceSnapshot>(
      network.spawnScript('viewer', 'deviceProcess.ts', ['viewer']),
    );
    const setupSnapshot = await camera.waitForSnapshot(({ pairingCode }) => pairingCode !== null);
    const code = setupSnapshot.pairingCode!;
    await viewer.waitForSnapshot();

    viewer.sendCommand({ type: 'scanCode', code });
    await viewer.waitForSnapshot(({ states }) => states.includes('paired'));
    viewer.sendCommand({ type: 'startMonitoring' });
    await camera.waitForSnapshot(({ states }) => states.includes('live'));
    await viewer.waitForSnapshot(({ liveStatus }) => liveStatus === 'live');

    const startThirdHost = () =>
      observeProcess<ThirdHostSnapshot>(
        network.spawnScript('third', 'thirdHostProcess.ts', [String(JSON.parse(code).port)]),
      );
    await scenario({ network, camera, viewer, startThirdHost });
  } finally {
    network.dispose();
  }
}
