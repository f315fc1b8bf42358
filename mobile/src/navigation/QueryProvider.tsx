import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createQueryClient, persistenceFor } from '../api/queryClient';

interface Props {
  owner: string | null;
  children: ReactNode;
}

/** Keyed by its owner, so that a late reply for one user can never reach the next one's cache. */
export function QueryProvider({ owner, children }: Props): ReactElement {
  const [client] = useState(createQueryClient);
  const [persistence] = useState(() => persistenceFor(owner));
  useEffect(() => () => client.clear(), [client]);
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistence}>
      {children}
    </PersistQueryClientProvider>
  );
}
