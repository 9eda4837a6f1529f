import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useStore';
import {
  ViewerConnection,
  type ViewerStatus,
  type ViewerVideo,
} from '../../services/media/ViewerConnection';

/** Receives the display's picture while the component is mounted and the app is visible. */
export function useViewerConnection(): { status: ViewerStatus; video: ViewerVideo | null } {
  const { session, device } = useServices();
  const isForeground = useAppSelector(state => state.environment.isForeground);
  const [status, setStatus] = useState<ViewerStatus>('connecting');
  const [video, setVideo] = useState<ViewerVideo | null>(null);

  useEffect(() => {
    if (isForeground) {
      const connection = new ViewerConnection({
        session,
        webRtc: device.webRtc,
        onStatus: setStatus,
        onVideo: setVideo,
      });
      return () => {
        connection.close();
        setStatus('connecting');
        setVideo(null);
      };
    }
  }, [session, device, isForeground]);

  return { status, video };
}
