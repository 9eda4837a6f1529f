import type { ControlEvent } from '../../common/protocol/control';
import { watchState } from '../../common/watchState';
import { setPointer } from '../store/stageSlice';
import type { ReceiverStore } from '../store/store';

/**
 * Moves the labelled pointer for the holder of the control grant. While the entire screen is
 * shared live, it also passes the events to `injectEvent`, which only the kiosk launcher provides.
 */
export class RemoteControl {
  /** The latest injected event while the operating system's button is down. */
  private pressedEvent: ControlEvent | null = null;

  constructor(
    private readonly store: ReceiverStore,
    private readonly injectEvent?: (event: ControlEvent) => void,
  ) {
    const releasePointer = (): void => this.releasePointer();
    watchState(store, state => state.session.controllerId, releasePointer);
    watchState(store, state => state.display.status, releasePointer);
    watchState(store, state => state.stage.screenShare.status, releasePointer);
  }

  handleEvent(deviceId: string, event: ControlEvent): void {
    const { session, stage } = this.store.getState();
    if (deviceId !== session.controllerId) {
      return;
    }
    const wasPressed = stage.pointer?.pressed ?? false;
    const pressed = event.type === 'down' || (wasPressed && event.type !== 'up');
    if (stage.screenShare.status === 'live') {
      this.injectEvent?.(event);
      this.pressedEvent = pressed ? event : null;
    }
    this.store.dispatch(setPointer({ x: event.x, y: event.y, pressed }));
  }

  handleViewerLoss(deviceId: string): void {
    if (deviceId === this.store.getState().session.controllerId) {
      this.releasePointer();
    }
  }

  private releasePointer(): void {
    if (this.pressedEvent) {
      const { x, y, t } = this.pressedEvent;
      this.injectEvent?.({ type: 'up', x, y, t });
      this.pressedEvent = null;
    }
    this.store.dispatch(setPointer(null));
  }
}
