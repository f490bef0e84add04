import { colors } from '@battigia/theme';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { ExploreScreen } from '../features/explore/ExploreScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { linking } from './linking';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.bg } };

export function Navigation() {
  const { t } = useTranslation();
  const formatter = (options) =>
    options?.title ? t('common.pageTitle', { title: options.title }) : t('common.appName');

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Profile"
          component={ProfileScreen}
          options={{ title: t('profile.title') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Explore"
        component={ExploreScreen}
        options={{ title: t('explore.tab'), icon: 'magnify' }}
      />
    </Tab.Navigator>
  );
}
