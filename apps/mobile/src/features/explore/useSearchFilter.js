import { AMENITIES, LIMITS, dateField } from '@battigia/rules';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useToday } from '../../session';

const ANY_DATE = 'any';

function readDate(param, today) {
  if (param === ANY_DATE) return null;
  return dateField.safeParse(param).success && param > today ? param : today;
}

function readAmenities(param = '') {
  const named = String(param).split(',');
  return AMENITIES.filter((amenity) => named.includes(amenity));
}

/** What Explore shows, kept in the route so that it outlasts a reload. A null date is any date. */
export function useSearchFilter() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const today = useToday();

  return {
    today,
    text: String(params?.q ?? '').slice(0, LIMITS.textLength),
    date: readDate(params?.date, today),
    amenities: readAmenities(params?.amenities),
    view: params?.view === 'map' ? 'map' : 'list',
    setAmenities: (names) => navigation.setParams({ amenities: names.join() || undefined }),
    setView: (view) => navigation.setParams({ view: view === 'map' ? view : undefined }),
    setText: (text) => navigation.setParams({ q: text || undefined }),
    setDate: (date) =>
      navigation.setParams({ date: date === today ? undefined : (date ?? ANY_DATE) }),
  };
}
