import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../lib/theme/metrics';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useColors } from './useColors';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Replaces the header that `title` gives. */
  header?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already clears the home bar. */
  isTab?: boolean;
  /** False when the child is a list that scrolls by itself; it then gets no padding. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

const CONTENT_BOTTOM_PADDING = spacing.md;

export function Screen({
  title,
  header,
  footer,
  isTab = false,
  isScrollable = true,
  refreshControl,
  navigation = isTab ? 'none' : 'back',
  children,
  ...headerProps
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : Math.max(insets.bottom, spacing.xs);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing =
    viewportHeight > 0 && contentHeight - CONTENT_BOTTOM_PADDING > viewportHeight;
  const footerStyle = [
    styles.footer,
    isOverflowing && [styles.dividedFooter, { borderColor: colors.divider }],
  ];

  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingBottom: bottomInset }]}>
      {/* Android draws edge to edge and no longer resizes for the keyboard, so both need padding. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {header ??
          (title && <ScreenHeader title={title} navigation={navigation} {...headerProps} />)}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={refreshControl}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={footerStyle}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  dividedFooter: { borderTopWidth: 1, paddingTop: spacing.sm },
});
