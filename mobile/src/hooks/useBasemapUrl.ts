import { useQuery } from '@tanstack/react-query';
import { getBasemapUrl } from '../api/basemap.api';

/** Null when the server has no base map, and undefined until it has said. */
export function useBasemapUrl(): string | null | undefined {
  return useQuery({ queryKey: ['basemap'], queryFn: getBasemapUrl, staleTime: 0 }).data;
}
