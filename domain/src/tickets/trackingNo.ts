import { z } from 'zod';
import { typedCode } from '../accounts/schemas';

export const TRACKING_NO_LENGTH = 8;

/** A tracking number as it is typed or pasted, in any case and with spaces or dashes. */
export const typedTrackingNo = typedCode
  .length(TRACKING_NO_LENGTH, `A tracking number has ${TRACKING_NO_LENGTH} characters`)
  .regex(/^[2-9A-HJ-NP-Z]*$/, 'A tracking number has only letters and digits, and no 0, O, 1 or I');

export const trackingFormSchema = z.object({ trackingNo: typedTrackingNo });
