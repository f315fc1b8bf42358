import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { openEventStream } from '../api/eventStream';
import { JOBS_STREAM } from '../api/jobs.api';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { refreshJobs } from './useJobs';

const useOtherStreams = create<number>(() => 0);

/** For a stream that brings job events too: while its owner is mounted, the jobs stream rests. */
export function useInsteadOfJobStream(): void {
  useEffect(() => {
    useOtherStreams.setState((count) => count + 1);
    return () => useOtherStreams.setState((count) => count - 1);
  }, []);
}

/** Keeps jobs current while the app is in front. While the stream is down, each retry is a poll. */
export function useJobStream(): void {
  const queryClient = useQueryClient();
  const foreground = useIsForeground();
  const online = useIsOnline();
  const wanted = useOtherStreams((count) => count === 0) && foreground && online;

  useEffect(() => {
    if (!wanted) return;
    const refresh = (): void => refreshJobs(queryClient);
    return openEventStream(JOBS_STREAM, { job: refresh, onOpen: refresh, onDown: refresh });
  }, [wanted, queryClient]);
}
