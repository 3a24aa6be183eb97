import Ionicons from '@expo/vector-icons/Ionicons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONT_SIZES, FONT_WEIGHTS, SIZES } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { TABS, WATCHERS } from './routes';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontFamily: 'System',
      fontSize: FONT_SIZES.caption,
      fontWeight: FONT_WEIGHTS.semibold,
    },
    tabBarStyle: { height: SIZES.tabBar + insets.bottom },
  };

  const getTabOptions = ({ titleKey, icon }) => ({
    title: t(titleKey),
    tabBarAccessibilityLabel: t(titleKey),
    tabBarIcon: ({ focused, color }) => (
      <Ionicons aria-hidden name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  });

  return (
    <>
      <Tab.Navigator screenOptions={screenOptions}>
        {TABS.map((tab) => (
          <Tab.Screen
            key={tab.name}
            name={tab.name}
            component={tab.component}
            options={getTabOptions(tab)}
          />
        ))}
      </Tab.Navigator>
      {WATCHERS.map((Watcher, index) => (
        <Watcher key={index} />
      ))}
    </>
  );
}
