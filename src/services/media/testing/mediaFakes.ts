import { EventEmitter } from 'eventemitter3';

import { FakePeerConnection } from '../../../../common/webrtc/testing/FakePeerConnection';

import { createReport } from './samples';

class FakeMediaPeerConnection extends FakePeerConnection {
  isPathWorking = true;
  bytesReceived = 0;
  /** Returns further stats entries by type. */
  getEntries = () => ({});
  parameters = { encodings: [{}] };
  transceiver = {
    setCodecPreferences: jest.fn(),
    sender: {
      getParameters: () => this.parameters,
      setParameters: jest.fn(async () => {}),
      replaceTrack: jest.fn(async () => {}),
    },
  };
  addTransceiver = () => this.transceiver;
  createDataChannel = jest.fn(() => ({ addEventListener: jest.fn() }));
  getStats = jest.fn(async () => {
    this.bytesReceived += this.isPathWorking ? 100 : 0;
    return createReport({ transport: { bytesReceived: this.bytesReceived }, ...this.getEntries() });
  });
}

/** Returns stand-ins for a link's `session` and `webRtc`. They need Jest's fake timers. */
export function createMediaFakes() {
  const peerConnections = [];
  const session = Object.assign(new EventEmitter(), {
    sendCall: jest.fn(async () => ({ iceServers: [] })),
    relaySignal: jest.fn(),
    reconnectNow: jest.fn(),
  });
  const webRtc = {
    codecOrder: ['AV1', 'VP8'],
    getSenderCodecs: () => [{ mimeType: 'video/VP8' }, { mimeType: 'video/AV1' }],
    createPeerConnection() {
      peerConnections.push(new FakeMediaPeerConnection());
      return peerConnections.at(-1);
    },
  };

  /** Makes the receiver reply to every offer with `answer`. */
  const setAnswer = answer =>
    session.relaySignal.mockImplementation(({ type, payload: { connectionId } }) => {
      if (type === 'offer') {
        session.emit('signal', { type: 'answer', payload: { connectionId, ...answer } });
      }
    });
  setAnswer({ sdp: 'answer' });

  /** Connects the newest peer connection, lets one poll pass, and returns it. */
  const connectPath = async () => {
    await jest.advanceTimersByTimeAsync(0);
    peerConnections.at(-1).setConnectionState('connected');
    await jest.advanceTimersByTimeAsync(500);
    return peerConnections.at(-1);
  };
  return { session, webRtc, peerConnections, setAnswer, connectPath };
}
