import { EventEmitter } from 'eventemitter3';

import { SnapshotClient } from './SnapshotClient';

class FakeChannel extends EventEmitter {
  readyState = 'connecting';
  requests = [];
  addEventListener = this.on;

  send(data) {
    this.requests.push(JSON.parse(data));
  }

  open() {
    this.readyState = 'open';
    this.emit('open');
  }

  receiveJson(reply) {
    this.emit('message', { data: JSON.stringify(reply) });
  }

  receiveBytes(...bytes) {
    this.emit('message', { data: Uint8Array.from(bytes).buffer });
  }
}

let client;
let onImage;

function attachChannel() {
  const channel = new FakeChannel();
  client.setChannel(channel);
  return channel;
}

beforeEach(() => {
  onImage = jest.fn();
  client = new SnapshotClient().on('image', onImage);
});

test('sends nothing before the channel is open', () => {
  const channel = attachChannel();
  client.requestList();
  expect(channel.requests).toEqual([]);
});

test('emits the list of snapshots', () => {
  const onList = jest.fn();
  client.on('list', onList);
  attachChannel().receiveJson([{ backgroundId: 'slide' }]);
  expect(onList.mock.calls).toEqual([[[{ backgroundId: 'slide' }]]]);
});

test('joins the chunks of an image', () => {
  const channel = attachChannel();
  channel.receiveJson({ backgroundId: 'slide', byteLength: 3 });
  channel.receiveBytes(1, 2);
  channel.receiveBytes(3);
  expect(onImage.mock.calls).toEqual([['slide', Uint8Array.of(1, 2, 3)]]);
});

test('emits an empty image for a snapshot that the receiver has dropped', () => {
  attachChannel().receiveJson({ backgroundId: 'slide', byteLength: 0 });
  expect(onImage.mock.calls).toEqual([['slide', new Uint8Array(0)]]);
});

test('ignores the chunks of a replaced channel', () => {
  const [replaced, current] = [attachChannel(), attachChannel()];
  current.receiveJson({ backgroundId: 'slide', byteLength: 2 });
  replaced.receiveBytes(9, 9);
  current.receiveBytes(1, 2);
  expect(onImage.mock.calls).toEqual([['slide', Uint8Array.of(1, 2)]]);
});

test('shows the background again on a new channel', () => {
  attachChannel().open();
  client.showBackground('slide');
  const channel = attachChannel();
  channel.open();
  expect(channel.requests).toEqual([{ action: 'show-background', backgroundId: 'slide' }]);
});
