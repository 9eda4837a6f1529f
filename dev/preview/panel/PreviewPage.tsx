import { type ReactElement, useEffect, useState } from 'react';

import type { PhoneSimulator } from '../simulatorTypes';

import { ControlPanel } from './ControlPanel';

/** The app runs in a frame, so that its window, modals and gestures have the phone's bounds. */
export function PreviewPage({ phoneUrl }: { phoneUrl: string }): ReactElement {
  const [simulator, setSimulator] = useState<PhoneSimulator>();
  const [isLandscape, setIsLandscape] = useState(false);

  useEffect(
    () =>
      simulator?.subscribe(() => {
        const { width, height } = simulator.getState().screenSize;
        setIsLandscape(width > height);
      }),
    [simulator],
  );

  return (
    <>
      <iframe
        title="Phone"
        src={phoneUrl}
        className={isLandscape ? 'landscape' : undefined}
        onLoad={event => setSimulator(event.currentTarget.contentWindow?.phoneSimulator)}
      />
      {simulator && <ControlPanel simulator={simulator} />}
    </>
  );
}
