import type { Refusal } from '../common/protocol/errors';

import type { ServerContext } from './context';
import { findDueSessions, findSession, updateSession } from './database/sessions';
import { KeyedQueue } from './KeyedQueue';
import { applyCommand, type Command } from './session/applyCommand';
import type { Session, SocketReference } from './session/state';
import { attachSocket, findLocalSocket, getMembership } from './sockets/membership';
import { publishChange, pushWholeState } from './sockets/publish';

type Dependencies = Pick<ServerContext, 'instanceId' | 'config' | 'logger' | 'pool' | 'io'>;

/** Applies commands to stored sessions, and sends the outcome to their sockets. */
export class SessionService {
  // The row lock already serializes commands. Queueing them here as well keeps pushes in revision
  // order, and limits a busy session to one connection of the pool.
  private readonly queue = new KeyedQueue();

  /** Sessions whose last write failed, so that they may list a socket that is not a member. */
  private readonly unverifiedSessionIds = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the new state, or the refusal. A session that has ended answers `not_joined`. */
  async executeCommand(sessionId: string, command: Command): Promise<Session | Refusal> {
    try {
      return await this.queue.runTask(sessionId, () => this.commitAndPublish(sessionId, command));
    } catch (error) {
      this.unverifiedSessionIds.add(sessionId);
      throw error;
    }
  }

  /** Returns the refusal that `command` would get now, and changes nothing. */
  async findRefusal(sessionId: string, command: Command): Promise<Refusal | undefined> {
    const { pool, config } = this.dependencies;
    const session = await findSession(pool, sessionId);
    return session
      ? applyCommand(session, command, Date.now(), config.serverSecret).refusal
      : { error: 'not_joined' };
  }

  /**
   * Applies due deadlines, and marks as disconnected the closed sockets of this instance and every
   * socket of `deadInstanceIds`. Never rejects: `refreshDueSessions` retries a failure.
   */
  async refreshSession(sessionId: string, deadInstanceIds: string[] = []): Promise<void> {
    const { instanceId, io, logger } = this.dependencies;
    const isConnected = (address: string, reference: SocketReference): boolean => {
      if (reference.instanceId !== instanceId) {
        return !deadInstanceIds.includes(reference.instanceId);
      }
      const socket = findLocalSocket(io, address, reference.socketId);
      return socket !== undefined && getMembership(socket)?.sessionId === sessionId;
    };
    this.unverifiedSessionIds.delete(sessionId);
    await this.executeCommand(sessionId, { type: 'check-connections', isConnected }).catch(error =>
      logger.warn({ err: error, sessionId }, 'Session refresh failed'),
    );
  }

  async refreshDueSessions(): Promise<void> {
    for (const { id, deadInstanceIds } of await findDueSessions(this.dependencies.pool)) {
      await this.refreshSession(id, deadInstanceIds);
    }
    for (const id of [...this.unverifiedSessionIds]) {
      await this.refreshSession(id);
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private async commitAndPublish(sessionId: string, command: Command): Promise<Session | Refusal> {
    const { pool, config, io, logger } = this.dependencies;
    const change = await updateSession(pool, sessionId, session =>
      applyCommand(session, command, Date.now(), config.serverSecret),
    );
    if (!change) {
      return { error: 'not_joined' };
    }

    publishChange(io, change.previousState, change);
    for (const event of change.events) {
      if (event.type === 'attached') {
        this.admitSocket(change.state, event.address, event.socketId);
      } else if (event.type === 'ended') {
        logger.info({ sessionId, reason: event.reason }, 'Session ended');
      }
    }
    return change.refusal ?? change.state;
  }

  private admitSocket(session: Session, address: string, socketId: string): void {
    const socket = findLocalSocket(this.dependencies.io, address, socketId);
    if (!socket) {
      // The socket closed during the transaction.
      void this.refreshSession(session.id);
      return;
    }
    const previousSessionId = getMembership(socket)?.sessionId;
    attachSocket(socket, { sessionId: session.id, address });
    // The next tick follows the microtask that acknowledges the call, and precedes any other I/O.
    process.nextTick(() => pushWholeState(socket, session));
    if (previousSessionId && previousSessionId !== session.id) {
      void this.refreshSession(previousSessionId);
    }
  }
}
