import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../components/common';

/**
 * Fetches everything behind Sign in, which a customer never needs. It is one file, so that every
 * screen opens offline, and because whatever two such files shared would join the first load.
 */
export function StaffApp(): ReactElement {
  const query = useQuery({
    queryKey: ['staffApp'],
    queryFn: () => import('./SignedInStack'),
    staleTime: 'static',
    networkMode: 'always',
    meta: { persist: false },
  });
  if (query.data) return <query.data.SignedInStack />;
  return (
    <View role="main" style={styles.waiting}>
      <QueryView query={query}>{() => null}</QueryView>
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: 'center' } });
