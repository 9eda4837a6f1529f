import { type ReactElement, useSyncExternalStore } from 'react';

import { showNextSlide } from '../screen/sampleApps';
import { screenCanvas } from '../screen/screenCanvas';

import { getDeviceState, subscribeToDeviceState } from './deviceState';
import { getSystemDialog, subscribeToSystemDialog } from './systemDialog';

/** What the operating system puts in front of the app: another app, or a dialog. */
export function SystemOverlay(): ReactElement {
  const { foregroundApp } = useSyncExternalStore(subscribeToDeviceState, getDeviceState);
  const dialog = useSyncExternalStore(subscribeToSystemDialog, getSystemDialog);

  return (
    <>
      {foregroundApp !== 'chalkbeam' && (
        <div
          className="other-app"
          ref={element => element?.append(screenCanvas)}
          onClick={foregroundApp === 'slides' ? showNextSlide : undefined}
        />
      )}
      {dialog && (
        <div className="system-backdrop">
          <div className="system-dialog" role="dialog" aria-label={dialog.title}>
            <h2>{dialog.title}</h2>
            <p>{dialog.message}</p>
            {dialog.buttons.map(({ label, onPress }) => (
              <button key={label} onClick={onPress}>
                {label}
              </button>
            ))}
          </div>
        </div>
      )}
    </>
  );
}
