import { Share, StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../lib/theme/metrics';
import { useExclusiveMutation } from '../hooks/useExclusiveMutation';
import { useAccount } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import type { IconName } from '../ui/Icon';
import { MessageCard } from '../ui/States';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';

/** What a guardian without an active share sees in place of a wearer's data. */
export function NoShareCard() {
  return <RequestShareCard icon="people" title="No one shares with you yet" />;
}

/** Explains how to ask for an invite. */
export function RequestShareCard({ icon, title }: { icon: IconName; title: string }) {
  const { email } = useAccount();
  const colors = useColors();
  const request = useExclusiveMutation({
    mutationFn: () =>
      Share.share({
        message: `I’d like to be your guardian in Kindose. Open More, then Sharing, and invite ${email}`,
      }),
  });
  return (
    <MessageCard
      icon={icon}
      title={title}
      message="Ask the person who wears the patch to open More, then Sharing, and invite this email:"
    >
      <View style={[styles.email, { backgroundColor: colors.brandTint }]}>
        <Text weight="bold" color="brand" align="center" maxScale={1.3} selectable>
          {email}
        </Text>
      </View>
      <Button
        label="Send them a message"
        icon="share-outline"
        variant="accent"
        isCompact
        onPress={() => request.mutate()}
      />
      <FieldMessage
        error={request.error && 'The message couldn’t be started. Give them the email above.'}
        isCentered
      />
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  email: { padding: spacing.sm, borderRadius: radius.field },
});
