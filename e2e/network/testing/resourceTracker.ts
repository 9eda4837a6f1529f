import type { Page } from '@playwright/test';

type ResourceName = 'peerConnections' | 'tracks' | 'snapshots';
type ResourceCounts = Record<ResourceName, { created: number; open: number }>;

/** The references are weak, because a peer connection's listeners would retain its snapshots. */
interface Resources {
  peerConnections: WeakRef<RTCPeerConnection>[];
  tracks: WeakRef<MediaStreamTrack>[];
  snapshots: WeakRef<ArrayBuffer>[];
}

/** Runs in the page. */
function collectResources(): Resources {
  const resources: Resources = { peerConnections: [], tracks: [], snapshots: [] };
  const addTrack = (track: MediaStreamTrack) => resources.tracks.push(new WeakRef(track));

  function observeInstances<Instance>(className: string, listener: (instance: Instance) => void) {
    const construct = (target: new () => object, parameters: unknown[]) => {
      const instance = Reflect.construct(target, parameters);
      listener(instance);
      return instance;
    };
    Reflect.set(window, className, new Proxy(Reflect.get(window, className), { construct }));
  }

  observeInstances('MediaStreamTrackGenerator', addTrack);
  observeInstances<RTCPeerConnection>('RTCPeerConnection', peerConnection => {
    resources.peerConnections.push(new WeakRef(peerConnection));
    peerConnection.addEventListener('track', ({ track }) => addTrack(track));
  });
  observeInstances<Worker>('Worker', worker => {
    worker.addEventListener('message', ({ data }) => {
      if (data?.jpeg) {
        resources.snapshots.push(new WeakRef(data.jpeg));
      }
    });
  });
  return resources;
}

/** Runs in the page. */
function countResources({ peerConnections, tracks, snapshots }: Resources): ResourceCounts {
  function countOpen<Resource extends object>(
    references: WeakRef<Resource>[],
    isOpen: (resource: Resource) => boolean,
  ) {
    const retained = references.flatMap(reference => reference.deref() ?? []);
    return { created: references.length, open: retained.filter(isOpen).length };
  }
  return {
    peerConnections: countOpen(
      peerConnections,
      ({ signalingState }) => signalingState !== 'closed',
    ),
    tracks: countOpen(tracks, ({ readyState }) => readyState === 'live'),
    snapshots: countOpen(snapshots, () => true),
  };
}

/**
 * Tracks what `page` creates from now on. Returns the function that collects the garbage and counts
 * what is still open.
 */
export async function trackResources(page: Page): Promise<() => Promise<ResourceCounts>> {
  const handle = await page.evaluateHandle(collectResources);
  return async () => {
    await page.requestGC();
    return handle.evaluate(countResources);
  };
}
