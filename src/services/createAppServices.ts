import { SnapshotClient } from './annotation/SnapshotClient';
import { StrokeAuthor } from './annotation/StrokeAuthor';
import { RemotePointer } from './control/RemotePointer';
import type { DeviceServices } from './DeviceServices';
import { Broadcaster } from './media/Broadcaster';
import { CredentialStore } from './session/CredentialStore';
import { SessionConnection } from './session/SessionConnection';

export interface AppServices {
  device: DeviceServices;
  credentials: CredentialStore;
  session: SessionConnection;
  broadcaster: Broadcaster;
  snapshots: SnapshotClient;
  strokeAuthor: StrokeAuthor;
  remotePointer: RemotePointer;
}

export function createAppServices(device: DeviceServices): AppServices {
  const session = new SessionConnection();
  const snapshots = new SnapshotClient();

  const strokeAuthor = new StrokeAuthor(payload =>
    session.relaySignal({ type: 'stroke', payload }),
  );
  session.on('signalingRestored', () => strokeAuthor.requestSync());
  session.on('signal', ({ type, payload }) => {
    if (type === 'stroke' && payload.action === 'sync') {
      strokeAuthor.handleSync(payload);
    }
  });

  return {
    device,
    credentials: new CredentialStore(device.secureStorage),
    session,
    broadcaster: new Broadcaster(device, session, snapshots),
    snapshots,
    strokeAuthor,
    remotePointer: new RemotePointer(payload => session.relaySignal({ type: 'control', payload })),
  };
}
