// One file for the web build to fetch. What two such files shared would join the first load.
export { EditTicketScreen } from './EditTicketScreen';
export { RegisterDeviceScreen } from './RegisterDeviceScreen';
export { TicketScreen } from './TicketScreen';
