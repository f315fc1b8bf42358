import auth from './auth.json';
import billing from './billing.json';
import common from './common.json';
import customers from './customers.json';
import outbox from './outbox.json';
import shift from './shift.json';
import staff from './staff.json';
import jobStatus from './jobStatus.json';
import map from './map.json';
import tickets from './tickets.json';
import trail from './trail.json';

/** One namespace for each feature. */
export const en = {
  auth,
  billing,
  common,
  customers,
  outbox,
  staff,
  jobStatus,
  map,
  sentences: {},
  shift,
  tickets,
  trail,
};
