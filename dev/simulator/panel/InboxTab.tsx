import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useNowMs } from '../../../components/hooks/useNowMs';
import { Divider } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../lib/theme/metrics';
import { formatRecentTime } from '../../../lib/units/dateFormat';
import { findLinkedRoute } from '../devServer';
import { simulatorSettings } from '../simulatorSettings';
import { ActionButtons, ControlCard, type Action } from './controlParts';
import type { TabProps } from './types';

interface MessageProps {
  title: string;
  body: string;
  caption: string;
  action?: Action | null;
}

const MAX_MESSAGE_COUNT = 5;
const MAIL_POLL_INTERVAL_MS = 1500;
const GATEWAY_MODES = [
  { label: 'Deliver', tone: 'inRange', delayMs: 0, isFailing: false },
  { label: 'Delay 10 s', tone: 'warning', delayMs: 10_000, isFailing: false },
  { label: 'Fail', tone: 'danger', delayMs: 0, isFailing: true },
] as const;

function selectNewest<Item>(items: Item[]): Item[] {
  return items.slice(-MAX_MESSAGE_COUNT).reverse();
}

export function InboxTab({ simulator, runAction }: TabProps) {
  const { controls, devServer, notificationCenter } = simulator;
  const nowMs = useNowMs();
  const { received } = useStore(notificationCenter);
  const scheduled = useStore(simulatorSettings, (settings) => settings.scheduledNotifications);
  const mailQuery = useQuery({
    queryKey: ['simulator', 'mail'],
    queryFn: () => devServer.listMail(),
    refetchInterval: MAIL_POLL_INTERVAL_MS,
  });
  const mails = mailQuery.data ?? [];

  return (
    <>
      <ControlCard
        title="Pushes and notifications"
        detail={`${received.length} since this page opened`}
        icon="notifications"
        tone="danger"
      >
        {selectNewest(received).map(({ source, title, body, receivedAtMs, tap }, index) => (
          <Message
            key={index}
            title={title}
            body={body}
            caption={`${source === 'push' ? 'Push' : 'Local'} · ${formatRecentTime(receivedAtMs, nowMs)}`}
            action={tap && { label: 'Open', onPress: () => controls.tapNotification(tap) }}
          />
        ))}
      </ControlCard>

      <ControlCard
        title="Mailbox"
        detail={mailQuery.isError ? 'The dev server does not answer.' : `${mails.length} sent`}
        icon="mail"
      >
        {selectNewest(mails).map((mail, index) => {
          const route = findLinkedRoute(mail);
          return (
            <Message
              key={index}
              title={mail.subject}
              body={mail.text.trim()}
              caption={`To ${mail.to} · ${formatRecentTime(mail.sentAt, nowMs)}`}
              action={
                route ? { label: 'Open link', onPress: () => controls.navigate(route) } : null
              }
            />
          );
        })}
      </ControlCard>

      <ControlCard
        title="Scheduled notifications"
        detail={`${scheduled.length} waiting`}
        icon="alarm"
        tone="carbs"
      >
        {scheduled.map(({ id, title, body, fireAtMs = nowMs, repeatIntervalSec }) => (
          <Message
            key={id}
            title={title}
            body={body}
            caption={
              repeatIntervalSec ? `Every ${repeatIntervalSec} s` : formatRecentTime(fireAtMs, nowMs)
            }
          />
        ))}
      </ControlCard>

      <ControlCard title="Push gateway" detail="For every account" icon="cloud" tone="exercise">
        <ActionButtons
          actions={GATEWAY_MODES.map(({ label, tone, ...behaviour }) => ({
            label,
            tone,
            onPress: () => runAction(() => devServer.configurePushGateway(behaviour)),
          }))}
        />
      </ControlCard>
    </>
  );
}

function Message({ title, body, caption, action }: MessageProps) {
  return (
    <View style={styles.message}>
      <Divider />
      <View>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
        <Text variant="caption" weight="bold">
          {title}
        </Text>
        <Text variant="caption" selectable>
          {body}
        </Text>
      </View>
      {action && <ActionButtons actions={[action]} />}
    </View>
  );
}

const styles = StyleSheet.create({ message: { gap: spacing.sm } });
