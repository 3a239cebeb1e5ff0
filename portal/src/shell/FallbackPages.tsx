import { compassOutline } from 'ionicons/icons';
import { Link } from 'react-router';

import { AccountLayout } from '../account/AccountLayout';
import { EmptyState } from '../ui/States';
import { Page } from './Page';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={compassOutline}
        title="There’s nothing at this address"
        message="The link may be mistyped or out of date."
        action={
          <Link className="button primary" to="/">
            Go to Overview
          </Link>
        }
      />
    </Page>
  );
}

export function CrashPage() {
  return (
    <AccountLayout title="Something went wrong" intro="Your data is safe. Reload to try again.">
      <button className="button primary large" onClick={() => window.location.reload()}>
        Reload
      </button>
    </AccountLayout>
  );
}
