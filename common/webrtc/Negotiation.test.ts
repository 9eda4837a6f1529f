import { Negotiation } from './Negotiation';
import { FakePeerConnection } from './testing/FakePeerConnection';

const CANDIDATES = [{ candidate: 'first' }, { candidate: 'second' }];

let events;
let negotiation;
let peerConnection;

beforeEach(() => {
  events = [];
  const recordEvent = event => events.push(event);
  negotiation = new Negotiation({
    sendDescription: recordEvent,
    sendCandidate: recordEvent,
    onStateChange: recordEvent,
  });
  peerConnection = new FakePeerConnection();
});

test('sends the offer ahead of the first candidate', async () => {
  peerConnection.setLocalDescription.mockImplementation(() =>
    peerConnection.emitCandidate(CANDIDATES[0]),
  );
  await negotiation.sendOffer(peerConnection);
  expect(events).toEqual(['offer', CANDIDATES[0]]);
});

test('does not send the end of candidates', async () => {
  await negotiation.sendOffer(peerConnection);
  peerConnection.emitCandidate(null);
  expect(events).toEqual(['offer']);
});

test('reports each connection state', async () => {
  await negotiation.sendAnswer(peerConnection, 'offer');
  peerConnection.setConnectionState('connected');
  expect(events).toEqual(['answer', 'connected']);
});

describe('remote candidates', () => {
  test('wait while the answer is being applied', async () => {
    await negotiation.sendOffer(peerConnection);
    void negotiation.applyAnswer('answer');
    negotiation.addRemoteCandidate(CANDIDATES[0]);
    expect(peerConnection.addIceCandidate).not.toHaveBeenCalled();
  });

  test('that arrive before the peer connection are added in order', async () => {
    CANDIDATES.forEach(candidate => negotiation.addRemoteCandidate(candidate));
    await negotiation.sendAnswer(peerConnection, 'offer');
    expect(peerConnection.addIceCandidate.mock.calls.flat()).toEqual(CANDIDATES);
  });

  test('are still added after one is rejected', async () => {
    peerConnection.addIceCandidate.mockRejectedValueOnce(new Error('Unparsable candidate'));
    await negotiation.sendOffer(peerConnection);
    CANDIDATES.forEach(candidate => negotiation.addRemoteCandidate(candidate));
    await negotiation.applyAnswer('answer');
    expect(peerConnection.addIceCandidate).toHaveBeenLastCalledWith(CANDIDATES[1]);
  });
});

describe('after close', () => {
  test('closes a peer connection that arrives late, without using it', async () => {
    negotiation.close();
    await negotiation.sendAnswer(peerConnection, 'offer');
    expect(peerConnection.close).toHaveBeenCalled();
    expect(peerConnection.setRemoteDescription).not.toHaveBeenCalled();
  });

  test('discards an offer that was being created', async () => {
    const completion = negotiation.sendOffer(peerConnection);
    negotiation.close();
    await completion;
    expect(peerConnection.setLocalDescription).not.toHaveBeenCalled();
    expect(events).toEqual([]);
  });

  test('does not continue with an offer that was being applied', async () => {
    negotiation.addRemoteCandidate(CANDIDATES[0]);
    const completion = negotiation.sendAnswer(peerConnection, 'offer');
    negotiation.close();
    await completion;
    expect(peerConnection.createAnswer).not.toHaveBeenCalled();
    expect(peerConnection.addIceCandidate).not.toHaveBeenCalled();
  });

  test('ignores an answer', async () => {
    await negotiation.sendOffer(peerConnection);
    negotiation.close();
    await negotiation.applyAnswer('answer');
    expect(peerConnection.setRemoteDescription).not.toHaveBeenCalled();
  });

  test('reports no event', async () => {
    await negotiation.sendOffer(peerConnection);
    negotiation.close();
    peerConnection.emitCandidate(CANDIDATES[0]);
    peerConnection.setConnectionState('closed');
    expect(events).toEqual(['offer']);
  });

  test('does not close the peer connection again', async () => {
    await negotiation.sendOffer(peerConnection);
    negotiation.close();
    negotiation.close();
    expect(peerConnection.close).toHaveBeenCalledTimes(1);
  });
});
