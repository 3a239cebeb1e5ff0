import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/metrics';
import { BrandMark } from '../ui/BrandMark';
import { Text } from '../ui/Text';

interface EntryHeadingProps {
  title: string;
  message: string;
}

export function EntryHeading({ title, message }: EntryHeadingProps) {
  return (
    <View style={styles.heading}>
      <BrandMark size={64} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
});
