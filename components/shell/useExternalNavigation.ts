import { parse, useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { Role } from '../../lib/api/types';
import type { NotificationTap } from '../../lib/platform/types';
import { openGuardianHome } from '../guardian/openGuardianHome';
import { useServices } from '../hooks/useServices';

function openTappedNotification(tap: NotificationTap, role: Role): void {
  if (tap.type === 'local') return router.navigate(tap.route);
  if (role === 'guardian') openGuardianHome(tap.data);
  else if (tap.data.kind === 'share_ended') router.navigate('/sharing');
}

/** Opens tapped notifications. `role` is null until the signed-in routes are available. */
export function useNotificationNavigation(role: Role | null): void {
  const { notifications } = useServices().adapters;
  useEffect(() => {
    if (role) return notifications.subscribeToTaps((tap) => openTappedNotification(tap, role));
  }, [notifications, role]);
}

/** Reopens an invite link that arrived before its guardian had signed in or signed up. */
export function useDeferredInviteLink(role: Role | null): void {
  const url = useLinkingURL();
  const lastUrl = useRef<string | null>(null);
  const deferredUrl = useRef<string | null>(null);

  useEffect(() => {
    if (url !== lastUrl.current && role === null) deferredUrl.current = url;
    lastUrl.current = url;
    if (role !== 'guardian' || !deferredUrl.current) return;

    const { hostname, path, queryParams } = parse(deferredUrl.current);
    deferredUrl.current = null;
    // In kindose://invites the first segment parses as the host.
    if ((path ?? hostname) !== 'invites') return;
    router.navigate({ pathname: '/invites', params: queryParams ?? {} });
  }, [url, role]);
}
