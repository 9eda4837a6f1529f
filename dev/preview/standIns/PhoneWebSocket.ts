import { getDeviceState, watchDeviceState } from '../device/deviceState';
import type { NetworkMode } from '../simulatorTypes';

const ABNORMAL_CLOSURE_CODE = 1006;

/**
 * A WebSocket that a simulated outage cuts for good. No close frame is sent, so the server notices
 * only through its heartbeat. The app gets `close` unless the network is `unreachable`.
 */
export class PhoneWebSocket extends WebSocket {
  private isCut = false;
  private readonly stopWatchingNetwork = watchDeviceState(
    state => state.network,
    network => this.cutConnection(network),
  );

  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    // Registered ahead of the app's listeners, so that they can hide the browser's events.
    for (const type of ['open', 'message', 'error', 'close']) {
      this.addEventListener(type, event => {
        if (this.isCut && event.isTrusted) {
          event.stopImmediatePropagation();
        }
      });
    }
    this.addEventListener('close', this.stopWatchingNetwork);

    const { network } = getDeviceState();
    if (network !== 'online') {
      super.close();
      this.cutConnection(network);
    }
  }

  override send(data: Parameters<WebSocket['send']>[0]): void {
    if (!this.isCut) {
      super.send(data);
    }
  }

  override close(code?: number, reason?: string): void {
    if (!this.isCut) {
      super.close(code, reason);
    }
  }

  private cutConnection(network: NetworkMode): void {
    this.isCut = true;
    if (network !== 'unreachable') {
      const event = new CloseEvent('close', { code: ABNORMAL_CLOSURE_CODE });
      window.setTimeout(() => this.dispatchEvent(event));
    }
  }
}
