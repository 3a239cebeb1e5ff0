import { router } from 'expo-router';

import { getGuardianLabel, groupShares } from '../../lib/sharing/shares';
import { TestAlertSection } from '../sharing/TestAlertSection';
import { useShares } from '../sharing/useShares';
import { Avatar } from '../ui/Avatar';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { QueryContent } from '../ui/States';

/** Whether each of the wearer's guardians would get a push, and a test that proves it. */
export function GuardianReachability() {
  return (
    <>
      <SectionHeader title="Your guardians" />
      <QueryContent
        query={useShares()}
        errorTitle="Couldn’t check your guardians"
        errorMessage="Alarms on this phone work without internet."
      >
        {(shares) => {
          const { active } = groupShares(shares);
          return (
            <>
              <RowGroup>
                {active.map((share) => (
                  <Row
                    key={share.id}
                    leading={<Avatar name={getGuardianLabel(share)} />}
                    title={getGuardianLabel(share)}
                    detail={
                      share.isGuardianReachable
                        ? 'Their phone gets alerts'
                        : 'Email only. Ask them to allow notifications.'
                    }
                    detailColor={share.isGuardianReachable ? 'secondary' : 'warning'}
                  />
                ))}
                {active.length === 0 && (
                  <Row
                    icon="person-add"
                    title="Invite a guardian"
                    detail="Nobody else is alerted yet"
                    onPress={() => router.navigate('/sharing/invite')}
                  />
                )}
              </RowGroup>
              {active.length > 0 && <TestAlertSection />}
            </>
          );
        }}
      </QueryContent>
    </>
  );
}
