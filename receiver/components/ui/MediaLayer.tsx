import { type ReactNode, useCallback } from 'react';

interface MediaLayerProps {
  /** A video, canvas or stroke layer that a service owns. */
  element: HTMLElement;
  hidden?: boolean;
}

/** Fills its parent with `element`. */
export function MediaLayer({ element, hidden }: MediaLayerProps): ReactNode {
  const mountElement = useCallback(
    (container: HTMLDivElement | null) => container?.replaceChildren(element),
    [element],
  );
  return <div ref={mountElement} className="media-layer" hidden={hidden} />;
}
