// The screens that read phone numbers, as one file for the web build to fetch. Whatever two such
// files shared would become part of the first load.
export { JobFormScreen } from '../screens/jobs/JobFormScreen';
export { EditTicketScreen } from '../screens/tickets/EditTicketScreen';
export { RegisterDeviceScreen } from '../screens/tickets/RegisterDeviceScreen';
export { TicketScreen } from '../screens/tickets/TicketScreen';
