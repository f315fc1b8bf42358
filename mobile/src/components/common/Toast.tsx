import { mdiAlertCircleOutline, mdiCheckCircleOutline } from '@mdi/js';
import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { layout, radius, spacing, themedStyles } from '../../theme';
import { Banner } from './Banner';

const SHOWN_MS = { success: 3000, error: 7000 };

type Kind = keyof typeof SHOWN_MS;

interface ToastState {
  toast: { message: string; kind: Kind } | null;
  /** A modal covers the app's own host, so each has one, and only the newest draws. */
  hosts: string[];
}

const useToastStore = create<ToastState>(() => ({ toast: null, hosts: [] }));

/** Says briefly how an action went. */
export function showToast(message: string, kind: Kind = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.md;
  const id = useId();
  const toast = useToastStore((state) => (state.hosts.at(-1) === id ? state.toast : null));

  useEffect(() => {
    const { setState } = useToastStore;
    setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const failed = toast.kind === 'error';
  return (
    <View style={[styles.toast, { top }]}>
      <Banner
        message={toast.message}
        accent={failed ? 'red' : 'green'}
        icon={failed ? mdiAlertCircleOutline : mdiCheckCircleOutline}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '90%',
    maxWidth: layout.formWidth,
    borderRadius: radius.field,
    boxShadow: `0 6px 24px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
