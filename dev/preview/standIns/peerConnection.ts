import type {
  PeerConnection,
  PeerConnectionConfiguration,
  VideoTransceiver,
} from '../../../src/services/webRtcTypes';
import { updateDeviceState, watchDeviceState } from '../device/deviceState';

import { wrapVideoSender } from './videoSender';

/** How long ICE takes to report a path that has stopped answering. */
const ICE_DISCONNECT_DELAY_MS = 5000;

const openConnections = new Set<RTCPeerConnection>();

export function getPeerConnections(): RTCPeerConnection[] {
  return [...openConnections];
}

function wrapTransceiver(transceiver: RTCRtpTransceiver): VideoTransceiver {
  return {
    sender: wrapVideoSender(transceiver.sender),
    receiver: transceiver.receiver,
    setCodecPreferences: codecs => transceiver.setCodecPreferences(codecs as RTCRtpCodec[]),
  };
}

/**
 * Returns a real peer connection that a simulated outage cuts for good. A page cannot drop its own
 * UDP packets, so the outage closes the connection, and the app sees it become `disconnected`.
 */
export function createPeerConnection(configuration: PeerConnectionConfiguration): PeerConnection {
  const connection = new RTCPeerConnection(configuration);
  let stateAfterOutage: RTCPeerConnectionState | undefined;
  let disconnectTimer: number | undefined;

  const stopWatchingNetwork = watchDeviceState(
    state => state.network,
    () => {
      stopWatchingNetwork();
      stateAfterOutage = connection.connectionState;
      connection.close();
      disconnectTimer = window.setTimeout(() => {
        stateAfterOutage = 'disconnected';
        connection.dispatchEvent(new Event('connectionstatechange'));
      }, ICE_DISCONNECT_DELAY_MS);
    },
  );
  openConnections.add(connection);
  updateDeviceState({ peerConnectionCount: openConnections.size });

  return {
    get connectionState() {
      return stateAfterOutage ?? connection.connectionState;
    },
    createOffer: () => connection.createOffer(),
    createAnswer: () => connection.createAnswer(),
    setLocalDescription: description => connection.setLocalDescription(description),
    setRemoteDescription: description => connection.setRemoteDescription(description),
    addIceCandidate: candidate => connection.addIceCandidate(candidate),
    addEventListener: connection.addEventListener.bind(connection),
    addTransceiver: (kind, init) => wrapTransceiver(connection.addTransceiver(kind, init)),
    createDataChannel: (label, init) => connection.createDataChannel(label, init),
    getStats: () => connection.getStats(),
    close() {
      stopWatchingNetwork();
      window.clearTimeout(disconnectTimer);
      connection.close();
      openConnections.delete(connection);
      updateDeviceState({ peerConnectionCount: openConnections.size });
    },
  };
}
