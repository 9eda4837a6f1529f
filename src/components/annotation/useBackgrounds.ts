import { Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  type SnapshotInfo,
  WHITEBOARD_BACKGROUND_ID,
  WHITEBOARD_SIZE,
} from '../../../common/protocol/dataChannels';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectInitialSnapshot } from '../../services/annotation/snapshotSelection';

export interface BackgroundSelection {
  /** From oldest to newest. */
  snapshotIds: string[];
  /** The snapshot to show when the whiteboard is off. Undefined when there is none. */
  snapshotId: string | undefined;
  isWhiteboard: boolean;
}

export type Background =
  | { status: 'loading' | 'missing'; id?: undefined }
  | { status: 'ready'; id: string; aspectRatio: number; image: SkImage | null };

const WHITEBOARD: Background = {
  status: 'ready',
  id: WHITEBOARD_BACKGROUND_ID,
  aspectRatio: WHITEBOARD_SIZE.width / WHITEBOARD_SIZE.height,
  image: null,
};

/** Lists the receiver's snapshots of this phone's screen, and preselects one. */
export function useBackgroundSelection(): [
  BackgroundSelection,
  (selection: BackgroundSelection) => void,
] {
  const { snapshots } = useServices();
  const foregroundedAt = useAppSelector(state => state.environment.foregroundedAt);
  const [selection, setSelection] = useState<BackgroundSelection>({
    snapshotIds: [],
    snapshotId: undefined,
    isWhiteboard: false,
  });

  const applyList = useEffectEvent((list: SnapshotInfo[]) => {
    // A selected snapshot that the receiver has lost stays selected, and shows as missing.
    const snapshotId =
      selection.snapshotId ??
      selectInitialSnapshot(list, Date.now() - foregroundedAt)?.backgroundId;
    setSelection({
      snapshotIds: list.map(({ backgroundId }) => backgroundId),
      snapshotId,
      isWhiteboard: selection.isWhiteboard || !snapshotId,
    });
  });

  useEffect(() => {
    const handleList = (list: SnapshotInfo[]): void => applyList(list);
    const requestList = (): void => snapshots.requestList();
    snapshots.on('list', handleList).on('open', requestList);
    requestList();
    return () => {
      snapshots.off('list', handleList).off('open', requestList);
    };
  }, [snapshots]);

  return [selection, setSelection];
}

/** Downloads and decodes the selected background. */
export function useBackground(selection: BackgroundSelection): Background {
  const { snapshots } = useServices();
  const { snapshotIds, snapshotId, isWhiteboard } = selection;
  const [download, setDownload] = useState<{ id: string; image: SkImage | null }>();

  // A new list follows a reconnection, which may have interrupted the download.
  useEffect(() => {
    function handleImage(id: string, jpeg: Uint8Array): void {
      if (id === snapshotId) {
        const image =
          jpeg.length > 0 ? Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg)) : null;
        setDownload({ id, image });
      }
    }
    snapshots.on('image', handleImage);
    if (snapshotId) {
      snapshots.requestImage(snapshotId);
    }
    return () => {
      snapshots.off('image', handleImage);
    };
  }, [snapshots, snapshotId, snapshotIds]);

  if (isWhiteboard) {
    return WHITEBOARD;
  }
  if (!download || download.id !== snapshotId) {
    return { status: 'loading' };
  }
  const { id, image } = download;
  return image
    ? { status: 'ready', id, aspectRatio: image.width() / image.height(), image }
    : { status: 'missing' };
}
