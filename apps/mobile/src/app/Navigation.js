import { colors } from '@battigia/theme';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { AddSpotScreen } from '../features/booking/AddSpotScreen';
import { BookingSummaryScreen } from '../features/booking/BookingSummaryScreen';
import { BookingsScreen } from '../features/bookings/BookingsScreen';
import { EstablishmentScreen } from '../features/establishment/EstablishmentScreen';
import { ExploreScreen } from '../features/explore/ExploreScreen';
import { BookingDetailScreen } from '../features/pass/BookingDetailScreen';
import { PaymentReturnScreen } from '../features/payment/PaymentReturnScreen';
import { PaymentsUnderWay } from '../features/payment/PaymentsUnderWay';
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
        <Stack.Screen name="Establishment" component={EstablishmentScreen} />
        <Stack.Screen
          name="BookingSummary"
          component={BookingSummaryScreen}
          options={{ title: t('booking.title') }}
        />
        <Stack.Screen
          name="AddSpot"
          component={AddSpotScreen}
          options={{ title: t('booking.spots.title') }}
        />
        <Stack.Screen
          name="PaymentReturn"
          component={PaymentReturnScreen}
          options={{ title: t('payment.screen') }}
        />
        <Stack.Screen
          name="BookingDetail"
          component={BookingDetailScreen}
          options={{ title: t('pass.screen') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <PaymentsUnderWay />
          <TabBar {...props} />
        </>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Explore"
        component={ExploreScreen}
        options={{ title: t('explore.tab'), icon: 'magnify' }}
      />
      <Tab.Screen
        name="Bookings"
        component={BookingsScreen}
        options={{ title: t('bookings.title'), icon: 'ticket-confirmation-outline' }}
      />
    </Tab.Navigator>
  );
}
