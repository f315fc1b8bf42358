// The entry file imports this, because the system may start the app for a delivery alone, with
// no screen. A task that is not defined by then is unregistered.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { useSessionStore } from '../store/sessionStore';
import { capture } from './device/capture';
import { sharing } from './sharing';
import { useShiftStatus } from './shiftStatus';

capture.deliverTo((readings) => sharing.receive(readings));

useSessionStore.subscribe(({ identity, endReason }, before) => {
  const [staff, staffBefore] = [identity?.staff, before.identity?.staff];
  if (staff?.id === staffBefore?.id && staff?.role === staffBefore?.role) return;
  if (staff?.id !== staffBefore?.id) useShiftStatus.setState(useShiftStatus.getInitialState());
  if (staffBefore && endReason === 'removed') void sharing.forget(staffBefore.id);
  void sharing.resume();
});

AppState.addEventListener('change', (state) => {
  if (state === 'active') void sharing.resume();
});

NetInfo.addEventListener(({ isConnected }) => {
  if (isConnected && useShiftStatus.getState().uploadsFailing) void sharing.sendNow();
});
