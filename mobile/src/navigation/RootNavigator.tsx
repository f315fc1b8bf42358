import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityContext, useIdentity } from '../hooks/useIdentity';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { CreateShopScreen } from '../screens/auth/CreateShopScreen';
import { JoinScreen } from '../screens/auth/JoinScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { JobScreen } from '../screens/jobs/JobScreen';
import { ShopDetailsScreen } from '../screens/settings/ShopDetailsScreen';
import { SlipTermsScreen } from '../screens/settings/SlipTermsScreen';
import { SubscriptionScreen } from '../screens/settings/SubscriptionScreen';
import { TemplatesScreen } from '../screens/settings/TemplatesScreen';
import { MemberScreen } from '../screens/staff/MemberScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { TrackingScreen } from '../screens/tracking/TrackingScreen';
import { TrailScreen } from '../screens/trail/TrailScreen';
import { useSessionStore } from '../store/sessionStore';
import { useTheme } from '../theme';
import { toNavigationTheme } from '../theme/libraryThemes';
import { lazyScreen } from './lazyScreen';
import { linking } from './linking';
import { RoleTabs } from './RoleTabs';
import type { StackRoutes } from './routes';
import { SignedInFrame } from './SignedInFrame';

const Stack = createNativeStackNavigator<StackRoutes>();

const SlipScreen = lazyScreen(async () => (await import('../screens/slip/SlipScreen')).SlipScreen);

const deferredScreens = () => import('./deferredScreens');
const JobFormScreen = lazyScreen(async () => (await deferredScreens()).JobFormScreen);
const TicketScreen = lazyScreen(async () => (await deferredScreens()).TicketScreen);
const EditTicketScreen = lazyScreen(async () => (await deferredScreens()).EditTicketScreen);
const RegisterDeviceScreen = lazyScreen(async () => (await deferredScreens()).RegisterDeviceScreen);

// Every screen draws its own header.
const screenOptions = { headerShown: false };

function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateShop" component={CreateShopScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Track" component={TrackingScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack(): ReactElement {
  const { role } = useIdentity().staff;
  // Fetched ahead, so that a saved ticket opens offline. A failure shows when one is opened.
  useEffect(() => void deferredScreens().catch(() => {}), []);
  return (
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
  );
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const identity = useSessionStore((session) => session.identity);
  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{
        formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · '),
      }}
      onReady={hideSplash}
    >
      {identity ? (
        <IdentityContext value={identity}>
          <SignedInFrame>
            <SignedInStack />
          </SignedInFrame>
        </IdentityContext>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
}
