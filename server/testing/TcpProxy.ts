import { once } from 'node:events';
import net from 'node:net';

/** A loopback proxy that simulates an outage of its target. */
export class TcpProxy {
  mode = 'forward';
  sockets = new Set();

  async start(targetAddress) {
    this.server = net.createServer(client => {
      const target = net.connect(targetAddress);
      this.forwardData(client, target);
      this.forwardData(target, client);
      if (this.mode === 'refuse') {
        client.destroy();
      }
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.port = this.server.address().port;
  }

  forwardData(source, destination) {
    this.sockets.add(source);
    source.setNoDelay();
    source.on('data', data => this.mode === 'forward' && destination.write(data));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.destroy();
    });
  }

  /** `refuse` closes connections, `discard` drops their data silently, and `forward` recovers. */
  setMode(mode) {
    if (mode !== this.mode && mode !== 'discard') {
      this.sockets.forEach(socket => socket.destroy());
    }
    this.mode = mode;
  }

  stop() {
    this.setMode('refuse');
    this.server.close();
  }
}
