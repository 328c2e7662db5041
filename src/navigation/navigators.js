import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import Sun from 'lucide-react-native/icons/sun';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

const TAB_BAR_HEIGHT = 62;

const TAB_ICONS = {
  Today: Sun,
  Tasks: ListChecks,
  Progress: ChartLine,
  Metrics: HeartPulse,
  Squad: Users,
  Library: BookOpen,
  Club: Shield,
  Members: Users,
  Teams: Shirt,
  Profile: User,
};

export const Stack = createNativeStackNavigator();
export const Tab = createBottomTabNavigator();

export const stackScreenOptions = { headerShown: false };

/** For forms, which rise from the bottom and have a close button. */
export const formScreenOptions = { animation: 'slide_from_bottom', gestureEnabled: false };

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.backgroundScreen,
    card: colors.backgroundCard,
    border: colors.borderSubtle,
    text: colors.foreground,
  },
};

function TabLabel({ color, children }) {
  return (
    <AppText variant="badge" color={color} numberOfLines={1} allowFontScaling={false}>
      {children}
    </AppText>
  );
}

/** A tab's route name selects its icon and its label. */
export function useTabScreenOptions() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return ({ route }) => {
    const Icon = TAB_ICONS[route.name];
    const title = t(`common.tabs.${route.name}`);
    return {
      headerShown: false,
      title,
      tabBarAccessibilityLabel: title,
      tabBarButtonTestID: 'tab-bar-button',
      tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
      tabBarLabel: (labelProps) => <TabLabel {...labelProps} />,
      tabBarLabelPosition: 'below-icon',
      tabBarInactiveTintColor: colors.foregroundMuted,
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      tabBarItemStyle: { marginHorizontal: -4 },
    };
  };
}
