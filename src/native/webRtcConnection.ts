import { RTCPeerConnection } from '@livekit/react-native-webrtc';
import { Platform } from 'react-native';

import type { IceCandidate, PeerConnectionConfiguration, SessionDescription } from '../services/webRtc';
import { isHostingHotspot } from './localNetwork';

/**
 * On iOS, libwebrtc always takes its interfaces from NWPathMonitor, which omits the hotspot and reports a
 * VPN as unknown. A hotspot host therefore needs a wildcard socket, which the other phone learns as a
 * peer-reflexive candidate. On Wi-Fi, `low_cost` excludes the VPN.
 */
function getIosInterfaceOptions() {
  return isHostingHotspot()
    ? { enableIceGatheringOnAnyAddressPorts: true }
    : { candidateNetworkPolicy: 'low_cost' };
}

/**
 * The library's peer connection, made to reject calls after `close` as the W3C one does. The library
 * forwards them to a native object that it is disposing, which crashes the app on Android.
 */
export class GuardedPeerConnection extends RTCPeerConnection {
  private isClosed = false;
  private readonly closeListeners: (() => void)[] = [];

  constructor(configuration: PeerConnectionConfiguration) {
    const nativeConfiguration = {
      ...configuration,
      ...(Platform.OS === 'ios' && getIosInterfaceOptions()),
      // Media uses UDP only, so open no TCP listening socket. Both native layers read this option.
      tcpCandidatePolicy: 'disabled',
    };
    super(nativeConfiguration);
  }

  assertOpen(operationName: string): void {
    if (this.isClosed) throw new Error(`${operationName} was called on a closed peer connection`);
  }

  /** Calls `listener` once the native close has been requested, before the connection is disposed. */
  runAfterClose(listener: () => void): void {
    if (this.isClosed) listener();
    else this.closeListeners.push(listener);
  }

  override async createOffer(): Promise<SessionDescription> {
    this.assertOpen('createOffer');
    return super.createOffer();
  }

  override async createAnswer(): Promise<SessionDescription> {
    this.assertOpen('createAnswer');
    return super.createAnswer();
  }

  override async setLocalDescription(description: SessionDescription): Promise<void> {
    this.assertOpen('setLocalDescription');
    return super.setLocalDescription(description);
  }

  override async setRemoteDescription(description: SessionDescription): Promise<void> {
    this.assertOpen('setRemoteDescription');
    return super.setRemoteDescription(description);
  }

  override async addIceCandidate(candidate: IceCandidate): Promise<void> {
    this.assertOpen('addIceCandidate');
    return super.addIceCandidate(candidate);
  }

  override close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    super.close();
    for (const listener of this.closeListeners.splice(0)) listener();
  }
}
