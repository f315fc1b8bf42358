import { MINUTE } from '../common/time';

/** A circle wider than this does not tell which road the phone is on. */
export const USABLE_ACCURACY_M = 500;

/** No fix is taken to be better than this, whatever it claims, when a place's centre is averaged. */
export const BEST_ACCURACY_M = 20;

/** More wild fixes in a row than this are believed, and the jumps to and from them shown as gaps. */
export const LONGEST_WILD_RUN = 20;

/** Longer than any red light, and short enough that a 5-minute stop always shows. */
export const MIN_STOP_MS = 4 * MINUTE;

/** The reach of one site: a car park, a yard, a large building. */
export const SITE_M = 250;

/** A longer silence means that at least two pings in a row are missing. */
export const GAP_MS = 5 * MINUTE;

/** How far a phone that fell silent at a stop may be carried before it wakes. */
export const WAKE_DISTANCE_M = 2000;

export const WALKING_SPEED_M_PER_S = 1.4;

/** A little over a right angle: the sharpest street corner that is put back between two pings. */
export const SHARPEST_CORNER_DEGREES = 120;

/** Between pings further apart than this, the road may have turned more than once. */
export const LONGEST_CORNER_CUT_M = 1000;

/** A job's pin is on the building, and the van is parked down the street. */
export const JOB_RADIUS_M = 125;
