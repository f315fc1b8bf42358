import { DESK, PHONE } from './openApp';

export { PASSWORD } from '../../../server/src/__tests__/support/testClient';
export { serverForFile, startTestServer } from '../../../server/src/__tests__/support/testServer';
export { expectAccessible, screenshot } from './inspect';
export { DESK, openApp, PHONE, type AppOptions } from './openApp';

/** For `test.each`: the sizes and colour schemes in which every screen has to look right. */
export const LOOKS = [
  { name: 'phone-light', viewport: PHONE, colorScheme: 'light' },
  { name: 'phone-dark', viewport: PHONE, colorScheme: 'dark' },
  { name: 'desk-light', viewport: DESK, colorScheme: 'light' },
  { name: 'desk-dark', viewport: DESK, colorScheme: 'dark' },
] as const;
