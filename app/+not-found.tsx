import { router } from 'expo-router';

import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { MessageCard } from '../components/ui/States';

export default function UnknownLinkScreen() {
  return (
    <Screen title="Kindose" navigation="close">
      <MessageCard
        icon="link"
        title="This link doesn’t open anything"
        message="It may be incomplete or out of date. If it came by email, you can type its code instead."
      >
        <Button label="Go to Home" onPress={() => router.replace('/')} />
      </MessageCard>
    </Screen>
  );
}
