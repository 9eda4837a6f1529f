import { EventEmitter } from 'eventemitter3';

import type { Unsubscribe } from '../../../src/services/DeviceServices';

/** One event, with the `subscribe` signature of the device services. */
export class Emitter<Value = void> {
  private readonly events = new EventEmitter<'value'>();

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.events.on('value', listener);
    return () => this.events.off('value', listener);
  };

  emit(value: Value): void {
    this.events.emit('value', value);
  }
}
