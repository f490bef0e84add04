import { colors } from '@battigia/theme';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { AddSpotScreen } from '../features/booking/AddSpotScreen';
import { BookingSummaryScreen } from '../features/booking/BookingSummaryScreen';
import { BookingsScreen } from '../features/bookings/BookingsScreen';
import { SubscriptionCalendarScreen } from '../features/calendar/SubscriptionCalendarScreen';
import { CreditScreen } from '../features/credit/CreditScreen';
import { EstablishmentScreen } from '../features/establishment/EstablishmentScreen';
import { ExploreScreen } from '../features/explore/ExploreScreen';
import { useWorksAtBeach } from '../features/manage/useWorksAtBeach';
import { Arrivals } from '../features/notifications/Arrivals';
import { InboxBell } from '../features/notifications/InboxBell';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen';
import { FetchAhead } from '../features/offline/FetchAhead';
import { BookingDetailScreen } from '../features/pass/BookingDetailScreen';
import { PaymentReturnScreen } from '../features/payment/PaymentReturnScreen';
import { PaymentsUnderWay } from '../features/payment/PaymentsUnderWay';
import { DeleteAccountScreen } from '../features/profile/DeleteAccountScreen';
import { PhoneScreen } from '../features/profile/PhoneScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { SubscriptionFormScreen } from '../features/subscriptions/SubscriptionFormScreen';
import { SubscriptionsScreen } from '../features/subscriptions/SubscriptionsScreen';
import { ModestText, TabHeaderButtons } from '../ui';
import {
  DayCloseScreen,
  DeskSaleScreen,
  FavouritesScreen,
  ManageScreen,
  MoveBookingScreen,
  RequestsScreen,
  ScannerScreen,
} from './laterScreens';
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
        <Stack.Screen name="Phone" component={PhoneScreen} options={{ title: t('signIn.phone') }} />
        <Stack.Screen
          name="DeleteAccount"
          component={DeleteAccountScreen}
          options={{ title: t('deletion.title') }}
        />
        <Stack.Screen
          name="Notifications"
          component={NotificationsScreen}
          options={{ title: t('notifications.title') }}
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
        <Stack.Screen
          name="SubscriptionForm"
          component={SubscriptionFormScreen}
          options={{ title: t('subscriptions.register') }}
        />
        <Stack.Screen
          name="SubscriptionCalendar"
          component={SubscriptionCalendarScreen}
          options={{ title: t('calendar.screen') }}
        />
        <Stack.Screen
          name="Credit"
          component={CreditScreen}
          options={{ title: t('credit.title') }}
        />
        <Stack.Screen
          name="Requests"
          component={RequestsScreen}
          options={{ title: t('requests.title') }}
        />
        <Stack.Screen
          name="DeskSale"
          component={DeskSaleScreen}
          options={{ title: t('deskSale.title') }}
        />
        <Stack.Screen
          name="MoveBooking"
          component={MoveBookingScreen}
          options={{ title: t('desk.move.title') }}
        />
        <Stack.Screen
          name="DayClose"
          component={DayCloseScreen}
          options={{ title: t('dayClose.title') }}
        />
        <Stack.Screen
          name="Scanner"
          component={ScannerScreen}
          options={{ title: t('scanner.title') }}
        />
      </Stack.Navigator>
      <FetchAhead />
      <Arrivals />
    </NavigationContainer>
  );
}

function Tabs() {
  const { t } = useTranslation();
  const worksAtBeach = useWorksAtBeach();
  return (
    <Tab.Navigator
      layout={({ children }) => (
        <TabHeaderButtons value={<InboxBell />}>{children}</TabHeaderButtons>
      )}
      tabBar={(props) => (
        <>
          <ModestText>
            <PaymentsUnderWay />
          </ModestText>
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
      <Tab.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={{ title: t('favourites.title'), icon: 'heart-outline' }}
      />
      <Tab.Screen
        name="Subscriptions"
        component={SubscriptionsScreen}
        options={{ title: t('subscriptions.tab'), icon: 'umbrella-beach-outline' }}
      />
      <Tab.Screen
        name="Manage"
        component={ManageScreen}
        options={{ title: t('manage.tab'), icon: 'storefront-outline', hidden: !worksAtBeach }}
      />
    </Tab.Navigator>
  );
}
