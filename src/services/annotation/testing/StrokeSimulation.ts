import * as v from 'valibot';

import {
  type StrokePayload,
  strokePayloadSchema,
  type StrokeSync,
} from '../../../../common/protocol/strokes';
import { StrokeBoard } from '../../../../receiver/annotation/StrokeBoard';
import { StrokeAuthor } from '../StrokeAuthor';

const AUTHOR_ID = 'author';
const MODERATOR_ID = 'moderator';
const MAX_SETTLING_ROUNDS = 20;

export type Direction = 'toReceiver' | 'toPhone';

/** A phone and a receiver, joined by an ordered link that delivers only when it is told to. */
export class StrokeSimulation {
  isDrawingAllowed = true;
  readonly author = new StrokeAuthor(payload => this.enqueueMessage('toReceiver', payload));

  private isConnected = true;
  private queues: Record<Direction, StrokePayload[]> = { toReceiver: [], toPhone: [] };
  private readonly board = new StrokeBoard({
    isModerator: authorId => authorId === MODERATOR_ID,
    findRefusal: () => (this.isDrawingAllowed ? null : 'forbidden'),
    sendSync: (_, sync) => this.enqueueMessage('toPhone', sync),
    onAppend: () => {},
    onRemove: () => {},
  });

  getReceiverStrokes() {
    return this.board
      .getAuthorStrokes(AUTHOR_ID)
      .map(stroke => ({ ...stroke, authorId: undefined }));
  }

  deliverMessage(direction: Direction) {
    const payload = this.queues[direction].shift();
    if (payload && direction === 'toReceiver') {
      this.board.handlePayload(AUTHOR_ID, payload);
    } else if (payload) {
      this.author.handleSync(payload as StrokeSync);
    }
  }

  /** Makes the next message arrive twice. */
  duplicateMessage(direction: Direction) {
    this.queues[direction].unshift(...this.queues[direction].slice(0, 1));
  }

  clearAsModerator() {
    this.board.handlePayload(MODERATOR_ID, { action: 'clear', target: 'display' });
  }

  /** Loses the messages in flight, and all that are sent before `reconnect`. */
  disconnect() {
    this.isConnected = false;
    this.queues = { toReceiver: [], toPhone: [] };
  }

  reconnect() {
    if (!this.isConnected) {
      this.isConnected = true;
      this.author.requestSync();
    }
  }

  /** Lifts the finger, reconnects, and runs until no message or timer is pending. */
  runUntilIdle() {
    this.author.finishStroke();
    this.reconnect();
    for (let round = 0; round < MAX_SETTLING_ROUNDS; round++) {
      jest.runOnlyPendingTimers();
      this.drainQueue('toReceiver');
      this.drainQueue('toPhone');
      if (this.queues.toReceiver.length === 0 && jest.getTimerCount() === 0) {
        return;
      }
    }
    throw new Error(`Messages are still pending after ${MAX_SETTLING_ROUNDS} rounds`);
  }

  private drainQueue(direction: Direction) {
    while (this.queues[direction].length > 0) {
      this.deliverMessage(direction);
    }
  }

  private enqueueMessage(direction: Direction, payload: StrokePayload) {
    if (this.isConnected) {
      this.queues[direction].push(v.parse(strokePayloadSchema, payload));
    }
  }
}
