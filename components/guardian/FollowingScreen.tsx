import { router } from 'expo-router';
import { useState } from 'react';

import type { Share } from '../../lib/api/types';
import { listEndedShares } from '../../lib/sharing/notices';
import { groupShares, MAX_SHARE_COUNT } from '../../lib/sharing/shares';
import { EndShareDialog } from '../sharing/EndShareDialog';
import { SharesContent, ShareSection } from '../sharing/ShareList';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { NoShareCard } from './NoShareCard';

interface FollowedWearersProps {
  shares: Share[];
  onLeave: (share: Share) => void;
}

export function FollowingScreen() {
  const [shareToLeave, setShareToLeave] = useState<Share | null>(null);
  return (
    <Screen title="People you follow">
      <SharesContent>
        {(shares) => <FollowedWearers shares={shares} onLeave={setShareToLeave} />}
      </SharesContent>
      {shareToLeave && (
        <EndShareDialog share={shareToLeave} onClose={() => setShareToLeave(null)} />
      )}
    </Screen>
  );
}

function FollowedWearers({ shares, onLeave }: FollowedWearersProps) {
  const { active, pending } = groupShares(shares);
  return (
    <>
      {active.length === 0 && <NoShareCard />}
      <ShareSection
        title={`Following · ${active.length} of ${MAX_SHARE_COUNT}`}
        shares={active}
        renderRow={(share) => (
          <Row
            key={share.id}
            leading={<Avatar name={share.wearerName} />}
            title={share.wearerName}
            trailing={
              <Button
                label="Leave"
                accessibilityLabel={`Leave ${share.wearerName}’s share`}
                variant="secondary"
                isCompact
                onPress={() => onLeave(share)}
              />
            }
          />
        )}
      />
      <ShareSection
        title="Invites"
        shares={pending}
        renderRow={({ id, wearerName }) => (
          <Row
            key={id}
            icon="mail-unread"
            title={wearerName}
            detail="Waiting for your answer"
            onPress={() => router.navigate({ pathname: '/invites', params: { shareId: id } })}
          />
        )}
      />
      <ShareSection
        title="Ended this week"
        shares={listEndedShares(shares)}
        renderRow={({ id, wearerName }) => (
          <Row
            key={id}
            leading={<Avatar name={wearerName} tone="exercise" />}
            title={wearerName}
            detail="Stopped sharing with you"
          />
        )}
      />
    </>
  );
}
