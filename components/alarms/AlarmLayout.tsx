import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../lib/theme/metrics';
import { useServices } from '../hooks/useServices';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';
import { useIsLargeText } from '../ui/useTextScale';

interface AlarmLayoutProps {
  /** Decoration, which gives way when space is short. */
  icon?: IconName;
  title: string;
  /** The one large figure. */
  value?: string;
  caption: string;
  /** What else is waiting. */
  queueText?: string;
  actions: ReactNode;
  children: ReactNode;
}

/** A tap that was meant for the previous screen or alarm must not acknowledge this one. */
export const TOUCH_DELAY_MS = 700;

const SHORT_SCREEN_HEIGHT = 700;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

/** A darker block on the alarm's surface. */
export function AlarmPanel({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.panel, { backgroundColor: useColors().alarmPanel }]}>{children}</View>
  );
}

export function AlarmLayout({
  icon,
  title,
  value,
  caption,
  queueText,
  actions,
  children,
}: AlarmLayoutProps) {
  const { clock } = useServices().adapters;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const canShowIcon = !useIsLargeText() && !isShortScreen;
  const [isTouchable, setIsTouchable] = useState(false);
  const announcement = `Alarm. ${title} ${value ?? ''}`.trim();

  useEffect(() => clock.startTimer(() => setIsTouchable(true), TOUCH_DELAY_MS), [clock]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  const safeArea = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.xs) };
  return (
    <View
      testID="alarm-screen"
      style={[styles.screen, safeArea, { backgroundColor: colors.alarm }]}
    >
      <ScrollView contentContainerStyle={styles.content} indicatorStyle="white" persistentScrollbar>
        {queueText ? (
          <View style={[styles.queue, { backgroundColor: colors.alarmPanel }]}>
            <Text variant="caption" weight="bold" color="onAlarm" align="center" maxScale={1.4}>
              {queueText}
            </Text>
          </View>
        ) : null}
        <View role="alert" style={styles.summary}>
          {icon && canShowIcon && (
            <View style={styles.halo}>
              <View style={[styles.haloRing, { backgroundColor: colors.onAlarm }]} />
              <View style={[styles.disc, { backgroundColor: colors.onAlarm }]}>
                <Icon name={icon} color="alarm" size={40} />
              </View>
            </View>
          )}
          <Text role="heading" variant="heading" color="onAlarm" align="center">
            {title}
          </Text>
          {value ? (
            <Text variant={isShortScreen ? 'display' : 'giant'} color="onAlarm" align="center">
              {value}
            </Text>
          ) : null}
          <Text color="onAlarm" align="center" maxScale={1.4} style={!value && styles.caption}>
            {caption}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View style={[styles.actions, { pointerEvents: isTouchable ? 'auto' : 'none' }]}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  queue: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  summary: { alignItems: 'center', marginBottom: spacing.xs },
  caption: { marginTop: spacing.xs },
  halo: { padding: 14, marginBottom: spacing.sm },
  haloRing: { position: 'absolute', inset: 0, borderRadius: radius.pill, opacity: 0.14 },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  panel: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.card },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
