import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/theme/colors';
import { spacing } from '../../lib/theme/metrics';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './useColors';

interface MessageCardProps {
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  illustration?: ReactNode;
  title: string;
  message?: ReactNode;
  /** The next action. */
  children?: ReactNode;
}

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** "Couldn’t load your history" */
  errorTitle: string;
  errorMessage?: string;
  children: (data: Data) => ReactNode;
}

/** A centred card for an empty state or a result. */
export function MessageCard({
  icon,
  tone,
  illustration = icon && <IconTile name={icon} tone={tone} size={64} />,
  title,
  message,
  children,
}: MessageCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>{illustration}</View>
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={useColors().brand} aria-label={label} />
    </View>
  );
}

export function ErrorState({ title, message = 'Nothing was lost.', onRetry }: ErrorStateProps) {
  return (
    <MessageCard icon="alert-circle" tone="warning" title={title} message={message}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </MessageCard>
  );
}

/** Renders a query's loading and error states, and `children` once it has data. */
export function QueryContent<Data>({
  query,
  errorTitle,
  errorMessage,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <ErrorState title={errorTitle} message={errorMessage} onRetry={() => void query.refetch()} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  illustration: { alignItems: 'center', marginVertical: spacing.xs },
  message: { marginBottom: spacing.xs },
  loading: { flexGrow: 1, minHeight: 160, alignItems: 'center', justifyContent: 'center' },
});
