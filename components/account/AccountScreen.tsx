import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../lib/theme/metrics';
import { formatDate } from '../../lib/units/dateFormat';
import { useAccount } from '../hooks/useServices';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card, RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SignOutDialog } from './SignOutDialog';

const ROLE_BADGES = {
  wearer: { label: 'Patch wearer', icon: 'bandage', tone: 'brand' },
  guardian: { label: 'Guardian', icon: 'people', tone: 'carbs' },
} as const;

export function AccountScreen() {
  const { displayName, email, role, createdAt } = useAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen title="Account">
      <Card style={styles.profile}>
        <Avatar name={displayName} size={64} />
        <Text role="heading" variant="title" align="center" style={styles.text}>
          {displayName}
        </Text>
        <Text color="secondary" align="center" style={styles.text}>
          {email}
        </Text>
        <Badge {...ROLE_BADGES[role]} />
        <Text variant="caption" color="secondary">
          Joined {formatDate(createdAt, 'fullDate')}
        </Text>
      </Card>
      <RowGroup>
        <Row
          icon="key"
          title="Change password"
          onPress={() => router.navigate('/account/password')}
        />
        <Row
          icon="log-out"
          tone="exercise"
          title="Sign out"
          onPress={() => setIsSigningOut(true)}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="trash"
          tone="danger"
          title="Delete account"
          detail="This can’t be undone"
          onPress={() => router.navigate('/account/delete')}
        />
      </RowGroup>
      {isSigningOut && <SignOutDialog onDismiss={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  text: { alignSelf: 'stretch' },
});
