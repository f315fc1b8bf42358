import type { ReactElement } from 'react';
import { useIdentity } from '../hooks/useIdentity';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { JobFormScreen } from '../screens/jobs/JobFormScreen';
import { JobScreen } from '../screens/jobs/JobScreen';
import { ShopDetailsScreen } from '../screens/settings/ShopDetailsScreen';
import { SlipTermsScreen } from '../screens/settings/SlipTermsScreen';
import { SubscriptionScreen } from '../screens/settings/SubscriptionScreen';
import { TemplatesScreen } from '../screens/settings/TemplatesScreen';
import { SlipScreen } from '../screens/slip/SlipScreen';
import { MemberScreen } from '../screens/staff/MemberScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { EditTicketScreen } from '../screens/tickets/EditTicketScreen';
import { RegisterDeviceScreen } from '../screens/tickets/RegisterDeviceScreen';
import { TicketScreen } from '../screens/tickets/TicketScreen';
import { TrackingScreen } from '../screens/tracking/TrackingScreen';
import { TrailScreen } from '../screens/trail/TrailScreen';
import { RoleTabs } from './RoleTabs';
import { SignedInFrame } from './SignedInFrame';
import { screenOptions, Stack } from './stack';

export function SignedInStack(): ReactElement {
  const { role } = useIdentity().staff;
  return (
    <SignedInFrame>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        <Stack.Screen name="Ticket" component={TicketScreen} />
        {role !== 'technician' && (
          <Stack.Group>
            <Stack.Screen name="RegisterDevice" component={RegisterDeviceScreen} />
            <Stack.Screen name="EditTicket" component={EditTicketScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="Job" component={JobScreen} />
        {role !== 'technician' && <Stack.Screen name="JobForm" component={JobFormScreen} />}
        <Stack.Screen name="Slip" component={SlipScreen} />
        <Stack.Screen name="Track" component={TrackingScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        {role === 'admin' && (
          <Stack.Group>
            <Stack.Screen name="Staff" component={StaffScreen} />
            <Stack.Screen name="Member" component={MemberScreen} />
            <Stack.Screen name="ShopDetails" component={ShopDetailsScreen} />
            <Stack.Screen name="Templates" component={TemplatesScreen} />
            <Stack.Screen name="SlipTerms" component={SlipTermsScreen} />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          </Stack.Group>
        )}
        {role === 'admin' && <Stack.Screen name="Trail" component={TrailScreen} />}
      </Stack.Navigator>
    </SignedInFrame>
  );
}
