import { MINUTE } from '@service-tracking/domain/common/time';
import type { Job, UpdateJobRequest } from '@service-tracking/domain/jobs/schemas';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../api/apiError';
import { getJobs, updateJob } from '../api/jobs.api';

export const jobKeys = {
  all: ['jobs'],
  lists: ['jobs', 'list'],
  one: (id: string) => ['jobs', 'one', id],
} as const;

/** Streams announce changes. This only catches midnight, when "today" moves on with no event. */
const REFRESH_MS = 5 * MINUTE;

/** The whole of a short view: today's and overdue jobs, or every unfinished one. */
export function useJobs(view: 'map' | 'open'): UseQueryResult<Job[], ApiError> {
  return useQuery({
    queryKey: [...jobKeys.lists, view],
    queryFn: () => getJobs(view),
    refetchInterval: REFRESH_MS,
  });
}

/** Shows the server's answer at once wherever the job is listed, then asks for the lists again. */
export function showSavedJob(queryClient: QueryClient, saved: Job): void {
  queryClient.setQueryData(jobKeys.one(saved.id), saved);
  queryClient.setQueriesData<Job[]>({ queryKey: jobKeys.lists }, (jobs) =>
    jobs?.map((job) => (job.id === saved.id ? saved : job)),
  );
  void queryClient.invalidateQueries({ queryKey: jobKeys.all });
}

export function useUpdateJob(): UseMutationResult<
  Job,
  ApiError,
  UpdateJobRequest & { id: string }
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...change }) => updateJob(id, change),
    onSuccess: (saved) => showSavedJob(queryClient, saved),
    onError: () => void queryClient.invalidateQueries({ queryKey: jobKeys.all }),
  });
}
