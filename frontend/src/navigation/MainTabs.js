import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/ui/Icon';
import { createThemedStyles, useAppTheme } from '../styles';
import { tabRoutes } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator();

export default function MainTabs() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        // Five scaled labels do not fit. iOS shows the large content viewer on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {tabRoutes.map(({ name, component, icon, labelKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // The negative margin cancels the tab's padding, so that Greek labels fit at 320 points.
  label: {
    marginHorizontal: -5,
    maxWidth: 96,
    fontFamily: theme.fontFamilies.medium,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: -0.3,
  },
}));
