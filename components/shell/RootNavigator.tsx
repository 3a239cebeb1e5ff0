import { Stack } from 'expo-router';

import { useAppState } from '../hooks/useServices';
import { useColors } from '../ui/useColors';
import { useDeferredInviteLink, useNotificationNavigation } from './useExternalNavigation';

const SHARED_ROUTES = [
  '(tabs)',
  'alert-check',
  'about',
  'account/index',
  'account/password',
  'account/delete',
  'record/[table]/[id]',
  'export',
];
const WEARER_ROUTES = [
  'basal/index',
  'devices',
  'patch/index',
  'meter/index',
  'sharing/index',
  'settings',
];
const WEARER_FORM_ROUTES = [
  'bolus/index',
  'bolus/[id]',
  'basal/program',
  'basal/temporary',
  'patch/pair',
  'meter/pair',
  'log/carbs',
  'log/exercise',
  'log/glucose',
  'log/injection',
  'sharing/invite',
];
const GUARDIAN_ROUTES = ['invites', 'following', 'preferences'];

/** Forms slide up but are not native modals, which would cover an alarm on iOS. */
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

function renderScreens(names: string[], options?: typeof FORM_OPTIONS) {
  return names.map((name) => <Stack.Screen key={name} name={name} options={options} />);
}

/** Offers the routes of the current role. The first available route is the landing screen. */
export function RootNavigator() {
  const colors = useColors();
  const isSignedIn = useAppState((state) => state.status === 'signedIn');
  const isSignInRequired = useAppState((state) => state.isSignInRequired);
  const role = useAppState((state) =>
    state.status === 'signedIn' && !state.needsPermissionsStep
      ? (state.account?.role ?? null)
      : null,
  );
  useNotificationNavigation(role);
  useDeferredInviteLink(role);
  const entryRoutes = isSignInRequired ? ['sign-in', 'sign-up'] : ['sign-up', 'sign-in'];

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      <Stack.Protected guard={role !== null}>{renderScreens(SHARED_ROUTES)}</Stack.Protected>
      <Stack.Protected guard={role === 'wearer'}>
        {renderScreens(WEARER_ROUTES)}
        {renderScreens(WEARER_FORM_ROUTES, FORM_OPTIONS)}
      </Stack.Protected>
      <Stack.Protected guard={role === 'guardian'}>
        {renderScreens(GUARDIAN_ROUTES)}
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>{renderScreens(['permissions'])}</Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        {renderScreens([...entryRoutes, 'forgot-password', 'reset-password'])}
      </Stack.Protected>
    </Stack>
  );
}
