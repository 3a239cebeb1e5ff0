import { router } from 'expo-router';
import { Fragment } from 'react';

import { useAccount, useAppState } from '../hooks/useServices';
import { Avatar } from '../ui/Avatar';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { MORE_SECTIONS } from './moreSections';
import { SyncStatusRow } from './SyncStatusRow';

export function MoreScreen() {
  const { displayName, role } = useAccount();
  const wearer = useAppState((state) => state.wearer);

  return (
    <Screen title="More" isTab>
      <RowGroup>
        <Row
          leading={<Avatar name={displayName} />}
          title={displayName}
          detail="Account, password and sign out"
          onPress={() => router.navigate('/account')}
        />
        {wearer && <SyncStatusRow sync={wearer.sync} />}
      </RowGroup>
      {MORE_SECTIONS[role].map(({ title, links }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {links.map(({ route, ...content }) => (
              <Row key={route} {...content} onPress={() => router.navigate(route)} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
