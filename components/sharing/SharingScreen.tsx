import { router } from 'expo-router';
import { useState } from 'react';

import type { Share } from '../../lib/api/types';
import {
  countGuardianSlots,
  groupShares,
  MAX_SHARE_COUNT,
  type ShareGroups,
} from '../../lib/sharing/shares';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { MessageCard } from '../ui/States';
import { EndShareDialog } from './EndShareDialog';
import { SharesContent, ShareSection } from './ShareList';
import { EndedShareRow, GuardianRow, PendingInviteRow } from './ShareRows';
import { TestAlertSection } from './TestAlertSection';
import { useShares } from './useShares';

interface GuardianSectionsProps {
  groups: ShareGroups;
  onRevoke: (share: Share) => void;
}

export function SharingScreen() {
  const { data: shares = [] } = useShares();
  const [shareToRevoke, setShareToRevoke] = useState<Share | null>(null);
  const isFull = countGuardianSlots(groupShares(shares)) >= MAX_SHARE_COUNT;

  return (
    <Screen
      title="Sharing"
      footer={
        !isFull && (
          <Button
            label="Invite a guardian"
            icon="person-add"
            onPress={() => router.navigate('/sharing/invite')}
          />
        )
      }
    >
      {isFull ? (
        <Banner
          tone="brand"
          icon="people"
          title={`You can have ${MAX_SHARE_COUNT} guardians`}
          message="Invites count too. Revoke one to invite someone else."
        />
      ) : (
        <Banner
          tone="brand"
          icon="shield-checkmark"
          title="You decide who sees your data"
          message="Guardians see your records and get your danger alerts. They can never control your patch."
        />
      )}
      <SharesContent>
        {(loadedShares) => (
          <GuardianSections groups={groupShares(loadedShares)} onRevoke={setShareToRevoke} />
        )}
      </SharesContent>
      {shareToRevoke && (
        <EndShareDialog share={shareToRevoke} onClose={() => setShareToRevoke(null)} />
      )}
    </Screen>
  );
}

function GuardianSections({ groups, onRevoke }: GuardianSectionsProps) {
  const slotCount = countGuardianSlots(groups);
  const slotText = `${slotCount} of ${MAX_SHARE_COUNT}`;
  const hasGuardians = groups.active.length > 0;
  return (
    <>
      {slotCount === 0 && (
        <MessageCard
          icon="people"
          title="No guardians yet"
          message="Invite a parent, partner or friend, to be told when you need help."
        />
      )}
      <ShareSection
        title={`Guardians · ${slotText}`}
        shares={groups.active}
        renderRow={(share) => <GuardianRow key={share.id} share={share} onRevoke={onRevoke} />}
      />
      {hasGuardians && <TestAlertSection />}
      <ShareSection
        title={hasGuardians ? 'Pending' : `Pending · ${slotText}`}
        shares={groups.pending}
        renderRow={(share) => <PendingInviteRow key={share.id} share={share} onRevoke={onRevoke} />}
      />
      <ShareSection
        title="Ended this week"
        shares={groups.ended}
        renderRow={(share) => (
          <EndedShareRow key={share.id} share={share} canInvite={slotCount < MAX_SHARE_COUNT} />
        )}
      />
    </>
  );
}
