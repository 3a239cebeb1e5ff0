import {
  calendar,
  calendarOutline,
  documentText,
  documentTextOutline,
  grid,
  gridOutline,
  list,
  listOutline,
  notifications,
  notificationsOutline,
  warning,
} from 'ionicons/icons';
import { Link, NavLink, useNavigate } from 'react-router';

import type { Account, WearerStatus } from '../../../lib/api/types';
import { usePortal } from '../data/usePortal';
import { useViewParameters } from '../data/useViewParameters';
import { Brand } from '../ui/Brand';
import { Icon } from '../ui/Icon';
import { listOpenAlarms } from './StatusBanners';

interface SidebarProps {
  account: Account | undefined;
  wearers: WearerStatus[];
}

const PAGES = [
  { pathname: '/', label: 'Overview', icon: gridOutline, activeIcon: grid },
  { pathname: '/daily', label: 'Daily', icon: calendarOutline, activeIcon: calendar },
  { pathname: '/logbook', label: 'Logbook', icon: listOutline, activeIcon: list },
  { pathname: '/alarms', label: 'Alarms', icon: notificationsOutline, activeIcon: notifications },
  { pathname: '/report', label: 'Report', icon: documentTextOutline, activeIcon: documentText },
];

function Avatar({ name }: { name: string }) {
  const [initial] = name;
  return (
    <span className="avatar" aria-hidden>
      {initial?.toUpperCase()}
    </span>
  );
}

function WearerSelector({ wearers }: Pick<SidebarProps, 'wearers'>) {
  const { getParameter, buildSearch } = useViewParameters();
  return (
    <nav className="wearer-selector" aria-label="People you follow">
      <p className="caption">People you follow</p>
      {wearers.map((wearer) => (
        <Link
          key={wearer.id}
          to={{ search: buildSearch({ wearer: wearer.id }) }}
          aria-current={wearer.id === getParameter('wearer')}
        >
          <Avatar name={wearer.displayName} />
          <bdi className="name">{wearer.displayName}</bdi>
          {listOpenAlarms(wearer).length > 0 && (
            <span className="danger-mark" role="img" aria-label="Open danger alarm">
              <Icon source={warning} />
            </span>
          )}
        </Link>
      ))}
    </nav>
  );
}

export function Sidebar({ account, wearers }: SidebarProps) {
  const { signOut } = usePortal();
  const { buildSearch } = useViewParameters();
  const navigate = useNavigate();

  async function handleSignOut() {
    signOut();
    await navigate('/');
  }

  return (
    <header className="sidebar">
      <Brand />
      <nav className="page-links" aria-label="Pages">
        {PAGES.map(({ pathname, label, icon, activeIcon }) => (
          <NavLink key={pathname} to={{ pathname, search: buildSearch() }} end>
            {({ isActive }) => (
              <>
                <Icon source={isActive ? activeIcon : icon} />
                {label}
              </>
            )}
          </NavLink>
        ))}
      </nav>
      {account?.role === 'guardian' && wearers.length > 0 && <WearerSelector wearers={wearers} />}
      <div className="account">
        <Avatar name={account?.displayName ?? ''} />
        <bdi className="name">{account?.displayName}</bdi>
        <button onClick={handleSignOut}>Sign out</button>
      </div>
    </header>
  );
}
