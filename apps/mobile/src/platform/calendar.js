import { addDays } from '@battigia/rules';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

// The legacy dialog needs no permission on Android or from iOS 17 on; the newer one always does.
const needsPermission = isIos && parseInt(Platform.Version, 10) < 17;

const startOf = (date) => new Date(`${date}T00:00:00`);

/** Offers each all-day event in the system's own dialog, where the user saves it. */
export async function addToCalendar({ events }) {
  if (needsPermission) await requestCalendarPermissionsAsync();

  for (const { first, last, ...details } of events) {
    // iOS counts the day on which an all-day event ends. Android does not.
    const endDate = startOf(isIos ? last : addDays(last, 1));
    const { action } = await createEventInCalendarAsync(
      { ...details, allDay: true, startDate: startOf(first), endDate },
      { startNewActivityTask: false },
    );
    if (action === 'canceled') return;
  }
}
