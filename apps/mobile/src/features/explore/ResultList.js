import { nearestFirst } from '@battigia/rules';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useIsOnline } from '../../connection';
import { Loading, PagedList } from '../../ui';
import { NearestOffer } from '../location/NearestOffer';
import { usePosition } from '../location/usePosition';
import { EstablishmentCard } from './EstablishmentCard';
import { NoResults } from './NoResults';
import { nearOf } from './useSearch';

const A_SCREENFUL = 5;

function useOrdered({ data, hasNextPage, isError, isFetching, fetchNextPage }) {
  const { position } = usePosition();
  const canLoadMore = useIsOnline() && hasNextPage && !isError;
  const found = data?.pages.flatMap((page) => page.items) ?? [];
  const hasMore = canLoadMore && data.pages[0].near === nearOf(position);
  const ordered = position ? nearestFirst(found, position, { hasMore }) : found;

  const isShort = ordered.length < Math.min(found.length, A_SCREENFUL) && !isFetching;
  useEffect(() => {
    if (isShort) fetchNextPage();
  }, [isShort, found.length, fetchNextPage]);

  return ordered;
}

export function ResultList({ filter, search }) {
  const { text, date, today } = filter;
  const amenities = filter.amenities.join();
  const beaches = useOrdered(search);

  const list = useRef(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [text, date, amenities]);

  const renderItem = ({ item, index }) => (
    <>
      {index === 0 && <NearestOffer />}
      <EstablishmentCard establishment={item} date={date} today={today} />
    </>
  );
  const noResults = <NoResults filter={filter} nextFreeDate={search.data?.pages[0].nextFreeDate} />;

  return (
    <PagedList
      ref={list}
      query={search}
      data={beaches}
      renderItem={renderItem}
      empty={search.hasNextPage ? <Loading /> : noResults}
    />
  );
}
