import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useId, type ComponentType, type ReactElement } from 'react';
import { QueryView, Screen } from '../components/common';

/** A screen whose code the web build fetches when it is first opened, with a retry if that fails. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: { Loaded: ComponentType<Props> } | undefined;

  return function LazyScreen(props): ReactElement {
    const navigation = useNavigation();
    const query = useQuery({
      queryKey: ['screen', useId()],
      queryFn: async () => (loaded = { Loaded: await load() }),
      initialData: loaded,
      staleTime: Infinity,
      gcTime: 0,
      networkMode: 'always',
      meta: { persist: false },
    });
    if (query.data) return <query.data.Loaded {...props} />;
    return (
      <Screen title="" onBack={navigation.goBack}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  };
}
