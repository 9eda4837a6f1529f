import { isRefusal, type Refusal } from '../../common/protocol/errors';
import type { Role } from '../../common/protocol/fields';
import { type AppliedSignal, DISPLAY_ADDRESS } from '../../common/protocol/signals';
import { setFailure } from '../store/displaySlice';
import type { ReceiverStore } from '../store/store';

import type { DisplayClient } from './DisplayClient';
import type { Registration } from './Registration';

type SignalPayload<Type> = Extract<AppliedSignal, { type: Type }>['payload'];

/** What a person at the display can ask of the server. A refusal becomes a notice. */
export interface SessionCommands {
  submitRegistrationKey(registrationKey: string): Promise<void>;
  renameDisplay(name: string): Promise<void>;
  rotatePassword(): Promise<void>;
  endSession(): Promise<void>;
  removeParticipant(deviceId: string): Promise<void>;
  setRole(deviceId: string, role: Role): Promise<void>;
  setController(deviceId: string | null): Promise<void>;
  setDrawingAllowed(drawingAllowed: boolean): Promise<void>;
  sendDecision(payload: SignalPayload<'decision'>): Promise<void>;
  changeSlots(payload: SignalPayload<'slot'>): Promise<void>;
  stopShare(deviceId: string): Promise<void>;
}

export function createSessionCommands(
  client: DisplayClient,
  store: ReceiverStore,
  registration: Registration,
): SessionCommands {
  async function handleResponse<Result extends object>(
    pendingResponse: Promise<Result | Refusal>,
    applyResult?: (result: Result) => void,
  ): Promise<void> {
    const response = await pendingResponse;
    if (isRefusal(response)) {
      store.dispatch(setFailure(response.error === 'unavailable' ? 'unreachable' : 'refused'));
    } else {
      applyResult?.(response);
    }
  }

  function sendSignal(signal: AppliedSignal): Promise<void> {
    return handleResponse(client.sendCall('signal', signal));
  }

  const applyPassword = registration.applyPassword.bind(registration);
  const applyRegistration = registration.applyRegistration.bind(registration);

  return {
    submitRegistrationKey: registrationKey => registration.submitKey(registrationKey),
    renameDisplay: name => handleResponse(registration.registerName(name)),
    rotatePassword: () =>
      handleResponse(
        client.sendCall('rotate-password', { resetFailureCount: true }),
        applyPassword,
      ),
    endSession: () => handleResponse(client.sendCall('end', {}), applyRegistration),
    removeParticipant: deviceId =>
      handleResponse(client.sendCall('remove-participant', { deviceId }), applyPassword),
    setRole: (deviceId, role) => handleResponse(client.sendCall('set-role', { deviceId, role })),
    setController: deviceId => handleResponse(client.sendCall('set-controller', { deviceId })),
    setDrawingAllowed: drawingAllowed =>
      handleResponse(client.sendCall('set-drawing', { drawingAllowed })),
    sendDecision: payload => sendSignal({ type: 'decision', to: DISPLAY_ADDRESS, payload }),
    changeSlots: payload => sendSignal({ type: 'slot', to: DISPLAY_ADDRESS, payload }),
    stopShare: deviceId => sendSignal({ type: 'end', to: DISPLAY_ADDRESS, payload: { deviceId } }),
  };
}
