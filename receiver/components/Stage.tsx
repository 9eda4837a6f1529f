import { type ReactNode, useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { selectDisplayArea } from '../store/stageSelectors';
import { setStageSize } from '../store/stageSlice';

import { useReceiver, useReceiverSelector } from './hooks';
import { Pointer } from './Pointer';
import { getRectangleStyle } from './rectangleStyle';
import { Slot } from './Slot';
import { MediaLayer } from './ui/MediaLayer';

export function Stage({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useDispatch();
  const { annotations, screenShare } = useReceiver();
  const shares = useReceiverSelector(state => state.stage.shares);
  const isFrozen = useReceiverSelector(state => state.stage.screenShare.status === 'frozen');
  const displayArea = useReceiverSelector(selectDisplayArea);

  const observeSize = useCallback(
    (stage: HTMLElement) => {
      const observer = new ResizeObserver(() => {
        const { width, height } = stage.getBoundingClientRect();
        if (width > 0 && height > 0) {
          dispatch(setStageSize({ width, height }));
        }
      });
      observer.observe(stage);
      return () => observer.disconnect();
    },
    [dispatch],
  );

  return (
    <main ref={observeSize} className="stage">
      {children}
      {shares.map(({ deviceId }) => (
        <Slot key={deviceId} deviceId={deviceId} />
      ))}
      {isFrozen && <div className="stage-cover" />}
      <div className="display-area" style={getRectangleStyle(displayArea)}>
        <MediaLayer element={screenShare.frozenFrame.canvas} hidden={!isFrozen} />
        <MediaLayer element={annotations.displayLayer.element} />
        <Pointer />
      </div>
    </main>
  );
}
