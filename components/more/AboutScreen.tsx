import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/metrics';
import { Banner } from '../ui/Banner';
import { BrandMark } from '../ui/BrandMark';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const SAFETY_NOTES = [
  {
    icon: 'call',
    tone: 'danger',
    title: 'In an emergency, call for help',
    detail: 'If someone can’t swallow or won’t wake, call your emergency number at once.',
  },
  {
    icon: 'medkit',
    tone: 'brand',
    title: 'The care plan comes first',
    detail: 'Agree on every setting with the care team. A suggested bolus is only a calculation.',
  },
  {
    icon: 'water',
    tone: 'inRange',
    title: 'Glucose is known only after a test',
    detail: 'Kindose can’t see a low between readings. Test whenever something feels wrong.',
  },
  {
    icon: 'notifications-off',
    tone: 'warning',
    title: 'Alerts can be late or missed',
    detail: 'They need charged phones, a connection and notifications turned on.',
  },
  {
    icon: 'eyedrop',
    tone: 'insulin',
    title: 'Carry a backup',
    detail: 'Keep fast carbs and another way to take insulin close by.',
  },
] as const;

export function AboutScreen() {
  return (
    <Screen title="About and safety">
      <View style={styles.brand}>
        <BrandMark size={56} />
        <View>
          <Text variant="title">Kindose</Text>
          <Text variant="caption" color="secondary">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
      </View>
      <Banner
        tone="warning"
        icon="warning"
        title="Not an approved medical device"
        message="No health authority has reviewed Kindose. It does not replace medical advice."
      />
      <SectionHeader title="Staying safe" />
      <RowGroup>
        {SAFETY_NOTES.map((note) => (
          <Row key={note.title} {...note} />
        ))}
      </RowGroup>
      <SectionHeader title="Privacy" />
      <RowGroup>
        <Row
          icon="lock-closed"
          title="The wearer decides who sees what"
          detail="Records are kept on the wearer’s phone and on our server. A guardian sees them only while the wearer shares, and can never give insulin."
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
});
