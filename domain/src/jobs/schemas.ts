import { z } from 'zod';
import { instant, latitude, longitude, pageQuery, requiredText, uuid } from '../common/fields';

export const JOB_STATUSES = ['assigned', 'en_route', 'on_site', 'done', 'cancelled'] as const;
export const jobStatusSchema = z.enum(JOB_STATUSES);
export type JobStatus = z.infer<typeof jobStatusSchema>;

const jobFields = z.object({
  title: requiredText(200),
  address: requiredText(300),
  lat: latitude,
  lng: longitude,
  assigneeId: uuid,
  scheduledAt: instant,
  customerId: uuid.nullish(),
  ticketId: uuid.nullish(),
});

export const createJobSchema = jobFields.extend({ id: uuid });
export type CreateJobRequest = z.infer<typeof createJobSchema>;

export const updateJobSchema = jobFields.extend({ status: jobStatusSchema }).partial();
export type UpdateJobRequest = z.infer<typeof updateJobSchema>;

export const jobSchema = createJobSchema.extend({
  customerId: uuid.nullable(),
  ticketId: uuid.nullable(),
  status: jobStatusSchema,
  assigneeName: z.string(),
  /** When the job entered each status that it has had since it was last assigned. */
  movedAt: z.partialRecord(jobStatusSchema, instant),
});
export type Job = z.infer<typeof jobSchema>;

export const jobQuerySchema = pageQuery.extend({
  /**
   * `map` is today's jobs and the overdue open ones, and `open` every unfinished one; both come
   * soonest first. `closed` and `all` come latest first.
   */
  view: z.enum(['all', 'map', 'open', 'closed']).default('all'),
});
export type JobQuery = z.infer<typeof jobQuerySchema>;
