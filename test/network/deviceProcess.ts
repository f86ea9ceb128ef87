/**
 * One phone: the production store and effects on real TCP, Node's crypto and real time. Simulated media
 * crosses a UDP socket, so network faults affect it too. Usage: deviceProcess.ts camera|viewer
 */
import dgram from 'node:dgram';
import net from 'node:net';

import { createStore } from '../../src/app/createStore';
import { startEffects } from '../../src/app/startEffects';
import { selectUpdatedMoment } from '../../src/features/alerts/alertsSlice';
import { selectAlarmingFault } from '../../src/features/alerts/faults';
import {
  endSession,
  openCameraSetup,
  openViewerScan,
  scanCode,
  startMonitoring,
} from '../../src/features/session/commands';
import { selectMoments } from '../../src/features/session/momentsSlice';
import { selectLiveStatus } from '../../src/features/session/selectors';
import {
  detectorsChanged,
  selectSessionState,
  type SessionState,
} from '../../src/features/session/sessionSlice';
import { observeState } from '../../src/features/store';
import type { Moment } from '../../src/protocol/moment';
import type { Clock } from '../../src/services/clock';
import type { TcpService } from '../../src/services/tcp';
import { createTestServices } from '../support/devices';
import type { MediaPort } from '../support/simulatedPeerConnection';
import type { DeviceCommand, DeviceSnapshot } from './deviceProtocol';
import { HOST_ADDRESSES } from './namespaceNetwork';

const MEDIA_PORT = 50_000;

const realTimeClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getWallTimeMs: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  setInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};

function openMediaPort(address: string): MediaPort {
  const socket = dgram.createSocket('udp4').bind(MEDIA_PORT, address);
  return {
    address,
    send: (toAddress, packet) => socket.send(JSON.stringify(packet), MEDIA_PORT, toAddress),
    subscribe(listener) {
      const handleDatagram = (datagram: Buffer) => listener(JSON.parse(datagram.toString()));
      socket.on('message', handleDatagram);
      return () => void socket.off('message', handleDatagram);
    },
  };
}

const role = process.argv[2] === 'camera' ? 'camera' : 'viewer';
const states: SessionState[] = [];
const momentUpdates: Moment[] = [];
let connectionAttemptCount = 0;
let reportedJson = '';

const tcp: TcpService = {
  createServer: net.createServer,
  createConnection(options, onConnect) {
    connectionAttemptCount += 1;
    queueMicrotask(reportSnapshot);
    return net.createConnection(options, onConnect);
  },
};
const services = createTestServices(realTimeClock, tcp, openMediaPort(HOST_ADDRESSES[role]));
const store = createStore(services);

function reportSnapshot() {
  const state = store.getState();
  const snapshot: DeviceSnapshot = {
    pairingCode: store.dispatch((_dispatch, _getState, { controllers }) =>
      controllers.pairingCode.getValue(),
    ),
    states,
    liveStatus: selectLiveStatus(state),
    alarmingFaultId: selectAlarmingFault(state)?.id ?? null,
    endReason: state.session.endReason,
    connectionAttemptCount,
    moments: selectMoments(state),
    momentUpdates,
  };
  const json = JSON.stringify(snapshot);
  if (json !== reportedJson) process.send?.(snapshot);
  reportedJson = json;
}

function runCommand(command: DeviceCommand) {
  switch (command.type) {
    case 'scanCode':
      return store.dispatch(scanCode(command.code));
    case 'startMonitoring':
      store.dispatch(detectorsChanged({ pet: true }));
      return store.dispatch(startMonitoring());
    case 'endSession':
      return store.dispatch(endSession());
    case 'setConfidence': {
      const { classification: type, confidence } = command;
      return services.classifiers.addEvents([{ type, confidence, at: realTimeClock.getMonotonicMs() }]);
    }
  }
}

startEffects(store, services);
observeState(store, selectSessionState, (state) => void states.push(state));
observeState(store, selectUpdatedMoment, (moment) => void (moment && momentUpdates.push(moment)));
store.subscribe(reportSnapshot);
store.dispatch(role === 'camera' ? openCameraSetup() : openViewerScan());

process.on('message', runCommand);
process.on('disconnect', () => process.exit());
