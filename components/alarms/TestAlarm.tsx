import { useServices, useWearer } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { AlarmLayout, AlarmPanel } from './AlarmLayout';

export function TestAlarm() {
  const { logger } = useServices().adapters;
  const { alarms } = useWearer();

  function endTest() {
    alarms.clearTestAlarm().catch((error) => logger.logError('clearTestAlarm failed', error));
  }

  return (
    <AlarmLayout
      icon="notifications"
      title="Test alarm"
      caption="Nothing is wrong"
      actions={<Button label="End test" variant="onAlarm" onPress={endTest} />}
    >
      <AlarmPanel>
        <Text weight="bold" color="onAlarm">
          Would this wake you?
        </Text>
        <Text color="onAlarm">
          If not, turn up your phone’s volume and test again. A test isn’t saved, and your guardians
          aren’t alerted.
        </Text>
      </AlarmPanel>
    </AlarmLayout>
  );
}
