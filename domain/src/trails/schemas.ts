import { z } from 'zod';
import { instant, latitude, longitude, uuid } from '../common/fields';
import { shiftSchema } from '../shifts/schemas';

/** A stretch of travel. Segments and stops, in order of time, follow on from one another. */
export const segmentSchema = z.object({
  /** A `gap` is travel that the phone did not record: its two points are the known ends. */
  kind: z.enum(['drive', 'gap']),
  from: instant,
  to: instant,
  distanceM: z.number(),
  points: z.array(z.object({ lat: latitude, lng: longitude, at: instant })),
});
export type Segment = z.infer<typeof segmentSchema>;

export const stopSchema = z.object({
  lat: latitude,
  lng: longitude,
  from: instant,
  to: instant,
  /** The technician's own job at this place. */
  job: z.object({ id: uuid, title: z.string() }).nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

export const trailSchema = z.object({
  shift: shiftSchema,
  distanceM: z.number(),
  segments: z.array(segmentSchema),
  stops: z.array(stopSchema),
});
export type Trail = z.infer<typeof trailSchema>;
