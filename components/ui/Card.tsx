import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '../../lib/theme/metrics';
import { useColors } from './useColors';

interface CardProps extends ViewProps {
  hasError?: boolean;
}

/** The background and shadow of a card, for a control that looks like one. */
export function useCardSurface() {
  const colors = useColors();
  return { backgroundColor: colors.card, boxShadow: `0 4px 14px ${colors.shadow}` };
}

export function Card({ hasError = false, style, ...props }: CardProps) {
  const colors = useColors();
  const errorOutline = { boxShadow: `0 0 0 2px ${colors.danger}` };
  return (
    <View style={[styles.card, useCardSurface(), hasError && errorOutline, style]} {...props} />
  );
}

/** A card's first line: a title and its badge or time, which wraps when it does not fit. */
export function CardHeader({ children }: { children: ReactNode }) {
  return <View style={styles.header}>{children}</View>;
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().divider }]} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm, borderRadius: radius.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  divider: { height: 1, alignSelf: 'stretch' },
  group: { paddingVertical: spacing.xs, gap: 0 },
});
