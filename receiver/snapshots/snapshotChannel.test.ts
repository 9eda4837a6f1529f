import { SNAPSHOT_CHUNK_BYTES } from '../../common/protocol/dataChannels';

import { serveSnapshots } from './snapshotChannel';

const GET_SNAPSHOT = '{"action":"get-snapshot","backgroundId":"first"}';

function openChannel(jpeg = null) {
  const listeners = {};
  const sent = [];
  const showBackground = jest.fn();
  const channel = {
    readyState: 'open',
    bufferedAmount: 0,
    send: message => sent.push(message),
    addEventListener: (type, listener) => (listeners[type] = listener),
  };
  serveSnapshots(channel, { getJpeg: () => jpeg }, showBackground);
  return { listeners, sent, showBackground };
}

test('sends a header, then the JPEG in chunks', () => {
  const jpeg = Uint8Array.from({ length: 2 * SNAPSHOT_CHUNK_BYTES + 1 }, (_, index) => index % 251);
  const { listeners, sent } = openChannel(jpeg.buffer);
  listeners.message({ data: GET_SNAPSHOT });
  const [header, ...chunks] = sent;
  expect(JSON.parse(header)).toEqual({ backgroundId: 'first', byteLength: jpeg.length });
  expect(chunks).toHaveLength(3);
  expect(chunks.flatMap(chunk => [...new Uint8Array(chunk)])).toEqual([...jpeg]);
});

test('answers an unknown snapshot with a length of 0', () => {
  const { listeners, sent } = openChannel();
  listeners.message({ data: GET_SNAPSHOT });
  expect(sent).toEqual(['{"backgroundId":"first","byteLength":0}']);
});

test('ignores a malformed message', () => {
  const { listeners, sent } = openChannel();
  listeners.message({ data: '{"action":' });
  expect(sent).toEqual([]);
});

test('returns to video when the channel closes', () => {
  const { listeners, showBackground } = openChannel();
  listeners.close();
  expect(showBackground).toHaveBeenCalledWith(null);
});
