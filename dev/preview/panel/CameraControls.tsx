import type { ChangeEvent, ReactElement } from 'react';

import type { DeviceState, PhoneSimulator } from '../simulatorTypes';

import { ChoiceGroup } from './ChoiceGroup';

interface CameraControlsProps {
  simulator: PhoneSimulator;
  state: DeviceState;
}

export function CameraControls({ simulator, state }: CameraControlsProps): ReactElement {
  const showImage = (event: ChangeEvent<HTMLInputElement>): void => {
    const file = event.target.files?.[0];
    if (file) {
      simulator.setCameraSource({ type: 'image', url: URL.createObjectURL(file) });
    }
  };

  return (
    <>
      <ChoiceGroup
        legend="Camera permission"
        choices={[
          ['undecided', 'Ask'],
          ['granted', 'Granted'],
          ['denied', 'Denied'],
        ]}
        selectedValue={state.permissions.camera}
        onSelect={status => simulator.setPermission('camera', status)}
      />
      <ChoiceGroup
        legend="The camera sees"
        choices={[
          ['blank', 'Nothing'],
          ['webcam', 'Webcam'],
          ['missing', 'No camera'],
        ]}
        selectedValue={state.cameraSource.type}
        onSelect={type => simulator.setCameraSource({ type })}
      >
        <input type="file" accept="image/*" aria-label="Image of a QR code" onChange={showImage} />
      </ChoiceGroup>
    </>
  );
}
