import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { isOnSurface, type StrokeList, type Surface } from '../../../common/annotation/strokeList';
import { useServices } from '../../contexts/ServicesContext';

/** Returns this phone's finished strokes on one surface. */
export function useSurfaceStrokes({ target, backgroundId }: Surface): StrokeList {
  const { strokeAuthor } = useServices();
  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      strokeAuthor.on('change', onChange);
      return () => strokeAuthor.off('change', onChange);
    },
    [strokeAuthor],
  );
  const strokes = useSyncExternalStore(subscribeToChanges, () => strokeAuthor.getStrokes());
  return useMemo(
    () => strokes.filter(stroke => isOnSurface(stroke, { target, backgroundId })),
    [strokes, target, backgroundId],
  );
}
