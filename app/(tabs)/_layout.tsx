import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/useColors';
import { controlHeight, spacing } from '../../lib/theme/metrics';

const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'history', title: 'History', icon: 'list' },
  { name: 'trends', title: 'Trends', icon: 'trending-up' },
  { name: 'more', title: 'More', icon: 'ellipsis-horizontal' },
] as const;

export default function TabsLayout() {
  const colors = useColors();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.xs);

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.page },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: controlHeight.main + spacing.xs + bottomInset,
          paddingBottom: bottomInset,
          backgroundColor: colors.card,
          borderColor: colors.divider,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'brand' : 'secondary'}
                size={26}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="caption"
                weight="bold"
                color={focused ? 'brand' : 'secondary'}
                maxScale={1.2}
              >
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
