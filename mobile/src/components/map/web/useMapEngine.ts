import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { BaseLook } from './baseStyle';
import type { MapStart } from './engine';
import type { LiveMap } from './liveMap';

type MapFault = 'noWebGl' | 'notLoaded';

/** Loads MapLibre and puts a map in the container. The base map follows once it is known. */
export function useMapEngine(
  container: RefObject<HTMLDivElement | null>,
  start: MapStart,
  { basemapUrl, scheme, language }: Omit<BaseLook, 'basemapUrl'> & { basemapUrl?: string | null },
): { live: LiveMap | null; fault: MapFault | null } {
  const [live, setLive] = useState<LiveMap | null>(null);
  const [fault, setFault] = useState<MapFault | null>(null);
  const readStart = useEffectEvent(() => start);

  useEffect(() => {
    let wanted = true;
    let created: LiveMap | undefined;
    import('./engine').then(
      ({ createMap }) => {
        if (!wanted || !container.current) return;
        try {
          const fresh = (created = createMap(container.current, readStart()));
          fresh.map.once('style.load', () => setLive(fresh));
        } catch {
          setFault('noWebGl');
        }
      },
      () => setFault('notLoaded'),
    );
    return () => {
      wanted = false;
      created?.map.remove();
    };
  }, [container]);

  useEffect(() => {
    if (!live || basemapUrl === undefined) return;
    const painting = new AbortController();
    import('./engine')
      .then(({ paintBase }) =>
        paintBase(live.map, { basemapUrl, scheme, language }, painting.signal),
      )
      .catch(() => setFault('notLoaded'));
    return () => painting.abort();
  }, [live, basemapUrl, scheme, language]);

  return { live, fault };
}
