/** Records the calls of a negotiation, and lets a test fire its events. */
export class FakePeerConnection {
  connectionState = 'new';
  listeners = {};
  createOffer = jest.fn(async () => ({ sdp: 'offer' }));
  createAnswer = jest.fn(async () => ({ sdp: 'answer' }));
  setLocalDescription = jest.fn(async () => {});
  setRemoteDescription = jest.fn(async () => {});
  addIceCandidate = jest.fn(async () => {});
  close = jest.fn();

  addEventListener(type, listener) {
    this.listeners[type] = listener;
  }

  emitCandidate(candidate) {
    this.listeners.icecandidate({ candidate: candidate && { toJSON: () => candidate } });
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.listeners.connectionstatechange();
  }
}
