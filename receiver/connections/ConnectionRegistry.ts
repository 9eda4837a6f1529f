import type { IceServer } from '../../common/protocol/calls';
import { isRefusal } from '../../common/protocol/errors';
import type {
  AnswerError,
  ConnectionType,
  IcePayload,
  OfferPayload,
} from '../../common/protocol/negotiation';
import { Negotiation } from '../../common/webrtc/Negotiation';
import type { DisplayClient } from '../signaling/DisplayClient';

/** The media side of one peer connection. */
export interface MediaEndpoint {
  /** Called before the offer is applied to `peerConnection`. */
  attachConnection(peerConnection: RTCPeerConnection): void;
  setConnected(isConnected: boolean): void;
  /** Called before the peer connection closes, also when it was never attached. */
  detachConnection(): void;
}

export interface ConnectionOwner {
  deviceId: string;
  connectionType: ConnectionType;
}

interface Connection extends ConnectionOwner {
  connectionId: string;
  negotiation: Negotiation;
  endpoint: MediaEndpoint;
}

/** Answers offers, and holds at most one connection of each type for each device. */
export class ConnectionRegistry {
  private connections: Connection[] = [];
  private iceServers: IceServer[] = [];

  constructor(
    private readonly client: DisplayClient,
    private readonly admitConnection: (owner: ConnectionOwner) => MediaEndpoint | AnswerError,
  ) {}

  async handleOffer(deviceId: string, offer: OfferPayload): Promise<void> {
    const { connectionId, connectionType, sdp } = offer;
    this.connections
      .filter(other => other.deviceId === deviceId && other.connectionType === connectionType)
      .forEach(replaced => this.releaseConnection(replaced));

    const owner = { deviceId, connectionType };
    const admission = this.admitConnection(owner);
    if (typeof admission === 'string') {
      const payload = { connectionId, error: admission };
      this.client.relaySignal({ type: 'answer', to: deviceId, payload });
      return;
    }

    const connection = this.addConnection(owner, connectionId, admission);
    await this.refreshIceServers();
    if (!this.connections.includes(connection)) {
      return;
    }
    try {
      const peerConnection = new RTCPeerConnection({ iceServers: this.iceServers });
      connection.endpoint.attachConnection(peerConnection);
      await connection.negotiation.sendAnswer(peerConnection, sdp);
    } catch {
      // The browser refused `sdp`. The phone reacts to the closure with a new offer.
      this.closeConnections(other => other === connection);
    }
  }

  handleIce(deviceId: string, payload: IcePayload): void {
    const connection = this.connections.find(
      other => other.deviceId === deviceId && other.connectionId === payload.connectionId,
    );
    if ('candidate' in payload) {
      connection?.negotiation.addRemoteCandidate(payload.candidate);
    } else if (connection) {
      this.releaseConnection(connection);
    }
  }

  /** Closes the connections that match `predicate`, and tells their phones. */
  closeConnections(predicate: (owner: ConnectionOwner) => boolean): void {
    for (const connection of this.connections.filter(predicate)) {
      const { deviceId: to, connectionId } = connection;
      this.releaseConnection(connection);
      this.client.relaySignal({ type: 'ice', to, payload: { connectionId, closed: true } });
    }
  }

  private addConnection(
    owner: ConnectionOwner,
    connectionId: string,
    endpoint: MediaEndpoint,
  ): Connection {
    const to = owner.deviceId;
    const negotiation = new Negotiation({
      sendDescription: sdp =>
        this.client.relaySignal({ type: 'answer', to, payload: { connectionId, sdp } }),
      sendCandidate: candidate =>
        this.client.relaySignal({ type: 'ice', to, payload: { connectionId, candidate } }),
      onStateChange: state => {
        if (state === 'failed') {
          this.closeConnections(other => other === connection);
        } else if (state === 'connected' || state === 'disconnected') {
          endpoint.setConnected(state === 'connected');
        }
      },
    });
    const connection: Connection = { ...owner, connectionId, negotiation, endpoint };
    this.connections.push(connection);
    return connection;
  }

  private releaseConnection(connection: Connection): void {
    this.connections = this.connections.filter(other => other !== connection);
    connection.endpoint.detachConnection();
    connection.negotiation.close();
  }

  /** Keeps the previous servers on a refusal, since their credentials last for hours. */
  private async refreshIceServers(): Promise<void> {
    const response = await this.client.sendCall('ice-config', {});
    if (!isRefusal(response)) {
      this.iceServers = response.iceServers;
    }
  }
}
