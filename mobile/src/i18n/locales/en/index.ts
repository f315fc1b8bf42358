import common from './common.json';
import shift from './shift.json';

/** One namespace for each feature. */
export const en = {
  common,
  sentences: {},
  shift,
};
