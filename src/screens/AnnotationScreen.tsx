import type { ReactNode } from 'react';

import { SnapshotAnnotator } from '../components/annotation/SnapshotAnnotator';
import { ScreenArea } from '../components/ui/Screen';
import { useVideoSuspension } from '../hooks/useVideoSuspension';
import type { ScreenProps } from '../navigation/routes';

export function AnnotationScreen({ navigation }: ScreenProps): ReactNode {
  const isSuspended = useVideoSuspension('annotation', navigation.goBack);
  return (
    <ScreenArea>{isSuspended && <SnapshotAnnotator onClose={navigation.goBack} />}</ScreenArea>
  );
}
