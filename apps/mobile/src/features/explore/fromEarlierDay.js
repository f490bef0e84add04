import { queryKeys } from '@battigia/api';
import { DAY, addDays } from '@battigia/rules';
import { HANDY_FOR } from '../../session/keptQueries';

function findEarlier(queryClient, filter) {
  for (let days = 1; days <= HANDY_FOR / DAY; days++) {
    const date = addDays(filter.date, -days);
    const state = queryClient.getQueryState(queryKeys.search({ ...filter, date }));
    if (state?.data?.pages[0].items.length > 0) return state;
  }
}

/**
 * Query options that start a new day's search from the last one saved, so that Explore opens at once
 * and offline too. What was free on that day says nothing about this one, and is left out.
 */
export const fromEarlierDay = (queryClient, filter) => ({
  initialDataUpdatedAt: () => findEarlier(queryClient, filter).dataUpdatedAt,

  initialData() {
    const page = findEarlier(queryClient, filter)?.data.pages[0];
    const items = page?.items.map((beach) => ({ ...beach, freeSpots: null }));
    return page && { pages: [{ items, nextCursor: null }], pageParams: [null] };
  },
});
