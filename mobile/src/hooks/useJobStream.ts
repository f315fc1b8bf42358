import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openEventStream } from '../api/eventStream';
import { JOBS_STREAM } from '../api/jobs.api';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { refreshJobs } from './useJobs';

/** Keeps jobs current while the app is in front. While the stream is down, each retry is a poll. */
export function useJobStream(): void {
  const queryClient = useQueryClient();
  const foreground = useIsForeground();
  const online = useIsOnline();

  useEffect(() => {
    if (!foreground || !online) return;
    const refresh = (): void => refreshJobs(queryClient);
    return openEventStream(JOBS_STREAM, { job: refresh, onOpen: refresh, onDown: refresh });
  }, [foreground, online, queryClient]);
}
