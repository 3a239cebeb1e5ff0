import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/theme/colors';
import { radius, spacing } from '../../lib/theme/metrics';
import { Icon, type IconName } from './Icon';
import { preventLineBreaks } from './lineBreaks';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useIsLargeText } from './useTextScale';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Its label ends the message, and the whole banner is its target. */
  action?: { label: string; onPress: () => void };
  /** Controls under the message; use these or `action`. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, action, children }: BannerProps) {
  const isLargeText = useIsLargeText();
  const style = [styles.banner, { backgroundColor: useColors()[`${tone}Tint`] }];
  const content = (
    <>
      <Icon name={icon} color={tone} size={24} />
      <View style={styles.texts}>
        <Text weight="bold" color={tone}>
          {title}
        </Text>
        {message || action ? (
          <Text variant="caption">
            {message}
            {message && action ? ' ' : null}
            {action && (
              <Text variant="caption" weight="bold" color={tone} style={styles.action}>
                {isLargeText ? action.label : preventLineBreaks(action.label)}
              </Text>
            )}
          </Text>
        ) : null}
        {children ? <View style={styles.controls}>{children}</View> : null}
      </View>
    </>
  );
  if (action) {
    return (
      <Touchable onPress={action.onPress} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  texts: { flex: 1, gap: 2 },
  action: { textDecorationLine: 'underline' },
  controls: { gap: spacing.sm, marginTop: spacing.xs },
});
