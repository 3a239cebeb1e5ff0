import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Share } from '../../lib/api/types';
import { groupShares, MAX_SHARE_COUNT } from '../../lib/sharing/shares';
import { useAccount } from '../hooks/useServices';
import { EndShareDialog } from '../sharing/EndShareDialog';
import { SharesContent } from '../sharing/ShareList';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { MessageCard } from '../ui/States';
import { NotificationsOffBanner } from './HomeNotices';
import { InviteCard } from './InviteCard';
import { RequestShareCard } from './NoShareCard';
import { openGuardianHome } from './openGuardianHome';

interface InviteListProps {
  shares: Share[];
  onAccepted: (share: Share) => void;
  onDecline: (share: Share) => void;
}

export function InvitesScreen() {
  const { inviteCode } = useLocalSearchParams<{ inviteCode?: string }>();
  // A second mail link can open while the first invite's result is shown.
  return <InvitesFlow key={inviteCode} />;
}

function InvitesFlow() {
  const [acceptedShare, setAcceptedShare] = useState<Share | null>(null);
  const [shareToDecline, setShareToDecline] = useState<Share | null>(null);
  if (acceptedShare) return <AcceptedInvite share={acceptedShare} />;
  return (
    <Screen title="Invites">
      <SharesContent>
        {(shares) => (
          <InviteList shares={shares} onAccepted={setAcceptedShare} onDecline={setShareToDecline} />
        )}
      </SharesContent>
      {shareToDecline && (
        <EndShareDialog share={shareToDecline} onClose={() => setShareToDecline(null)} />
      )}
    </Screen>
  );
}

function InviteList({ shares, onAccepted, onDecline }: InviteListProps) {
  const { email } = useAccount();
  const { shareId, inviteCode = '' } = useLocalSearchParams<{
    shareId?: string;
    inviteCode?: string;
  }>();
  const { active, pending } = groupShares(shares);
  const isLinked = ({ id }: Share) => id === shareId;
  const isLinkUnknown = inviteCode !== '' && ![...active, ...pending].some(isLinked);
  const linkedFirst = [...pending].sort(
    (left, right) => Number(isLinked(right)) - Number(isLinked(left)),
  );

  return (
    <>
      {isLinkUnknown && (
        <Banner
          tone="warning"
          icon="link"
          title="That invite isn’t open here"
          message={`It has been revoked or declined, or was sent to an email other than ${email}.`}
        />
      )}
      {linkedFirst.map((share) => (
        <InviteCard
          key={share.id}
          share={share}
          initialCode={isLinked(share) ? inviteCode : ''}
          isAtWearerLimit={active.length >= MAX_SHARE_COUNT}
          onAccepted={onAccepted}
          onDecline={onDecline}
        />
      ))}
      {pending.length === 0 && <RequestShareCard icon="mail-open" title="No invites waiting" />}
    </>
  );
}

function AcceptedInvite({ share: { wearerId, wearerName } }: { share: Share }) {
  const openWearer = () => openGuardianHome({ wearerId });
  return (
    <Screen title="Invites" footer={<Button label="Go to Home" onPress={openWearer} />}>
      <MessageCard icon="checkmark-circle" tone="inRange" title={`You now follow ${wearerName}`} />
      <NotificationsOffBanner />
      <RowGroup>
        <Row
          icon="water"
          tone="warning"
          title={`Glucose is known only when ${wearerName} tests`}
          detail="Kindose is not a continuous monitor. A low can go unnoticed between tests."
        />
        <Row
          icon="notifications"
          tone="danger"
          title="Answer with “I’m on it”"
          detail={`${wearerName} and other guardians then see that you are helping.`}
        />
        <Row
          icon="volume-high"
          title="Check that alerts get through"
          detail="Try one with your phone locked."
          onPress={() => router.navigate('/alert-check')}
        />
      </RowGroup>
    </Screen>
  );
}
