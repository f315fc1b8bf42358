import common from './common.json';

/** One namespace for each feature. */
export const en = {
  common,
  sentences: {},
};
