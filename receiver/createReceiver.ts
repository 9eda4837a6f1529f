import { t } from 'i18next';

import { ignoreStaleRevisions } from '../common/protocol/pushes';
import type { Participant, SessionState } from '../common/protocol/session';
import type { SignalMessage } from '../common/protocol/signals';
import { watchState } from '../common/watchState';

import { Annotations } from './annotation/Annotations';
import { persistStrokes } from './annotation/persistStrokes';
import { ConnectionRegistry } from './connections/ConnectionRegistry';
import { getKioskBinding } from './control/kioskBinding';
import { createPointerInjector } from './control/pointerInjection';
import { RemoteControl } from './control/RemoteControl';
import { ShareRegistry } from './shares/ShareRegistry';
import { DisplayClient } from './signaling/DisplayClient';
import { Registration } from './signaling/Registration';
import { createSessionCommands, type SessionCommands } from './signaling/sessionCommands';
import { selectParticipant, updateSession } from './store/sessionSlice';
import type { ReceiverStore } from './store/store';
import { Scene } from './viewers/Scene';
import { ScreenShare } from './viewers/ScreenShare';
import { ViewerRegistry } from './viewers/ViewerRegistry';

/** The services that components use. They publish their state through the store. */
export interface Receiver {
  commands: SessionCommands;
  shares: ShareRegistry;
  annotations: Annotations;
  screenShare: ScreenShare;
}

/** Creates the services, connects to the server, and routes its pushes. */
export function createReceiver(store: ReceiverStore): Receiver {
  const client = new DisplayClient();
  const registration = new Registration(client, store, localStorage, t('name.default'));
  const kioskBinding = getKioskBinding();
  const screenShare = new ScreenShare(store, kioskBinding);
  const control = new RemoteControl(store, kioskBinding && createPointerInjector(kioskBinding));
  const shares: ShareRegistry = new ShareRegistry(store, (deviceId, backgroundId) =>
    annotations.getBackgroundStrokes(deviceId, backgroundId),
  );
  const annotations = new Annotations(
    client,
    store,
    screenShare,
    deviceId => shares.getShare(deviceId)?.background,
  );
  const scene = new Scene(store, shares, screenShare, annotations.displayLayer);
  const viewers = new ViewerRegistry(store, scene, deviceId => control.handleViewerLoss(deviceId));
  const connections = new ConnectionRegistry(client, ({ deviceId, connectionType }) =>
    connectionType === 'viewer'
      ? viewers.admitViewer(deviceId)
      : (shares.getShare(deviceId) ?? 'forbidden'),
  );

  function applyParticipants(participants: Participant[]): void {
    shares.applyParticipants(participants);
    annotations.removeOrphanedStrokes();
    connections.closeConnections(({ deviceId, connectionType }) =>
      connectionType === 'viewer'
        ? !selectParticipant(store.getState(), deviceId)
        : !shares.getShare(deviceId),
    );
  }

  function routeSignal({ type, from, payload }: SignalMessage): void {
    if (type === 'offer') {
      void connections.handleOffer(from, payload);
    } else if (type === 'ice') {
      connections.handleIce(from, payload);
    } else if (type === 'stroke') {
      annotations.board.handlePayload(from, payload);
    } else if (type === 'control') {
      control.handleEvent(from, payload);
    }
  }

  client.events.on(
    'participants',
    ignoreStaleRevisions<Participant[]>((participants, sessionId) =>
      store.dispatch(updateSession({ participants, sessionId })),
    ),
  );
  client.events.on(
    'session-state',
    ignoreStaleRevisions<SessionState>(state => store.dispatch(updateSession(state))),
  );
  client.events.on('signal', routeSignal);
  client.events.on('confirm-action', (_request, acknowledge) => acknowledge({ confirmed: true }));

  watchState(store, state => state.session.participants, applyParticipants);
  // The next group must not see this computer's screen unless someone shares it again.
  watchState(
    store,
    state => state.session.sessionId,
    () => screenShare.stopCapture(),
  );
  persistStrokes(store, annotations.board);

  const commands = createSessionCommands(client, store, registration);
  return { commands, shares, annotations, screenShare };
}
