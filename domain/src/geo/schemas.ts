import { z } from 'zod';
import { latitude, longitude } from '../common/fields';

/** Plain coercion would read an empty value as 0. */
const fromQuery = (degrees: z.ZodNumber) =>
  z.preprocess((text) => (typeof text === 'string' && text.trim() ? Number(text) : text), degrees);

export const reverseQuerySchema = z.object({ lat: fromQuery(latitude), lng: fromQuery(longitude) });

export const reverseAddressSchema = z.object({
  /** A house, a street or a town, whichever is the most exact known; empty when nothing is near. */
  address: z.string(),
  /** The point that was asked for. */
  lat: latitude,
  lng: longitude,
  /** Whose data the address comes from, to be shown with it; empty when there is none to name. */
  credit: z.string(),
});
export type ReverseAddress = z.infer<typeof reverseAddressSchema>;
