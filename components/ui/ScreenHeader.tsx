import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlHeight, spacing } from '../../lib/theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** The leading control. `none` gives the large title of a tab. */
  navigation?: keyof typeof NAVIGATION_CONTROLS | 'none';
  onNavigate?: () => void;
  headerAction?: ReactNode;
}

const NAVIGATION_CONTROLS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Hide' },
} as const;

/** Goes back, or Home when a link opened the screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  title,
  navigation = 'back',
  onNavigate = closeScreen,
  headerAction,
}: ScreenHeaderProps) {
  const isTab = navigation === 'none';
  return (
    <View style={[styles.header, !isTab && styles.withControl]}>
      {!isTab && <IconButton {...NAVIGATION_CONTROLS[navigation]} onPress={onNavigate} />}
      <Text
        role="heading"
        variant={isTab ? 'heading' : 'subtitle'}
        maxScale={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: controlHeight.main + spacing.xs,
    paddingHorizontal: spacing.md,
  },
  withControl: { paddingLeft: spacing.xs },
  title: { flex: 1 },
});
