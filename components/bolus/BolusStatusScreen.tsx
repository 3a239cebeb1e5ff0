import { router } from 'expo-router';

import { isBolusRunning } from '../../lib/dosing/insulinOnBoard';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { MessageCard, QueryContent } from '../ui/States';
import { BolusProgress } from './BolusProgress';
import { BolusResult } from './BolusResult';
import { UnconfirmedBolus } from './UnconfirmedBolus';
import { useBolusRecord } from './useBolusRecord';

export function BolusStatusScreen({ bolusId }: { bolusId: string }) {
  const { activeBolus, recentBoluses } = usePatchState();
  const query = useBolusRecord(bolusId);
  // The live state changes together with the progress; the query follows a moment later.
  const bolus = [activeBolus, ...recentBoluses].find((item) => item?.id === bolusId) ?? query.data;

  if (!bolus) {
    return (
      <Screen title="Bolus" navigation="close">
        <QueryContent query={query} errorTitle="Couldn’t load this bolus">
          {() => (
            <MessageCard icon="search" title="This bolus isn’t on this phone">
              <Button label="Open History" onPress={() => router.dismissTo('/history')} />
            </MessageCard>
          )}
        </QueryContent>
      </Screen>
    );
  }
  if (bolus.isUnconfirmed) return <UnconfirmedBolus bolus={bolus} />;
  return isBolusRunning(bolus) ? <BolusProgress bolus={bolus} /> : <BolusResult bolus={bolus} />;
}
