import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapFootnote } from '../MapNotices';
import type { MapPadding } from '../types';

interface Props {
  basemapUrl: string;
  padding: MapPadding;
}

/** The file's own credit. One that has none is taken to be OpenStreetMap's, as its schema is. */
export function BasemapCredit({ basemapUrl, padding }: Props): ReactElement | null {
  const { t } = useTranslation('map');
  const { data: credit, isPending } = useQuery({
    queryKey: ['basemapCredit', basemapUrl],
    queryFn: async () => (await import('./engine')).readCredit(basemapUrl),
    staleTime: Infinity,
    meta: { persist: false },
  });
  return isPending ? null : <MapFootnote text={credit || t('credit')} padding={padding} />;
}
