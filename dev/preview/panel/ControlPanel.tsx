import { type ReactElement, useSyncExternalStore } from 'react';

import type { PhonePlatform, PhoneSimulator } from '../simulatorTypes';

import { CameraControls } from './CameraControls';
import { ChoiceGroup } from './ChoiceGroup';

function openAnotherPhone(platform: PhonePlatform): void {
  const parameters = new URLSearchParams(location.search);
  parameters.set('platform', platform);
  parameters.set('profile', crypto.randomUUID().slice(0, 8));
  window.open(`?${parameters}`, '_blank', 'noopener');
}

export function ControlPanel({ simulator }: { simulator: PhoneSimulator }): ReactElement {
  const state = useSyncExternalStore(simulator.subscribe, simulator.getState);

  return (
    <aside>
      <h1>{state.platform === 'ios' ? 'Simulated iPhone' : 'Simulated Android phone'}</h1>
      <ChoiceGroup
        legend="App in front"
        choices={[
          ['chalkbeam', 'Chalkbeam'],
          ['slides', 'Slides'],
          ['list', 'List'],
          ['switcher', 'Switcher'],
        ]}
        selectedValue={state.foregroundApp}
        onSelect={simulator.openApp}
      />
      <fieldset>
        <legend>System</legend>
        {state.platform === 'android' && <button onClick={simulator.pressBack}>Back</button>}
        <button onClick={simulator.rotateScreen}>Rotate</button>
        <button onClick={simulator.stopCapture} disabled={state.captureCount === 0}>
          End the capture
        </button>
      </fieldset>
      <ChoiceGroup
        legend="Network"
        choices={[
          ['online', 'Wi-Fi'],
          ['airplane', 'Airplane mode'],
          ['unreachable', 'Silent outage'],
        ]}
        selectedValue={state.network}
        onSelect={simulator.setNetwork}
      />
      <CameraControls simulator={simulator} state={state} />
      <form action={formData => simulator.openLink(String(formData.get('link')))}>
        <fieldset>
          <legend>App link</legend>
          <input type="text" name="link" aria-label="Link" placeholder="chalkbeam://join?…" />
          <button>Open</button>
        </fieldset>
      </form>
      <fieldset>
        <legend>Open another phone</legend>
        <button onClick={() => openAnotherPhone('android')}>Android</button>
        <button onClick={() => openAnotherPhone('ios')}>iPhone</button>
      </fieldset>
      <fieldset>
        <legend>Notification</legend>
        <p>{state.notification?.title ?? 'None'}</p>
        {state.notification?.actions.map(({ id, label }) => (
          <button key={id} onClick={() => simulator.pressNotificationAction(id)}>
            {label}
          </button>
        ))}
      </fieldset>
    </aside>
  );
}
