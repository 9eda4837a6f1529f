import type { ReactNode } from 'react';

import { ScreenArea } from '../components/ui/Screen';
import { DisplayViewer } from '../components/viewer/DisplayViewer';
import { useVideoSuspension } from '../hooks/useVideoSuspension';
import type { ScreenProps } from '../navigation/routes';

export function ViewerScreen({ navigation }: ScreenProps): ReactNode {
  const isSuspended = useVideoSuspension('viewer', navigation.goBack);
  return <ScreenArea>{isSuspended && <DisplayViewer onClose={navigation.goBack} />}</ScreenArea>;
}
