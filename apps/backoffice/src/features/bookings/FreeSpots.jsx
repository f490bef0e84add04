import { queryKeys } from '@battigia/api';
import { useDeskQuery } from '@battigia/app-kit';
import { LIMITS, addDays, bookableRange, clampDate, dateField } from '@battigia/rules';
import { Button, Center, Group, NativeSelect, Switch, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormats } from '../../locales';
import { useApi, useWorkplace } from '../../session';
import { Card, EmptyState, QueryView } from '../../ui';
import { DaySwitcher } from '../desk/DaySwitcher';
import { useAddress } from '../desk/useAddress';
import { SpotsByDays } from './SpotsByDays';

const WEEK = 7;
const ROWS_AT_A_TIME = 120;
const LENGTHS = Array.from({ length: LIMITS.datesPerOrder }, (_, index) => index + 1);
const FIELDS = { start: dateField, days: z.coerce.number().int().min(1).max(LIMITS.datesPerOrder) };

export function FreeSpots({ onSell }) {
  const { t } = useTranslation();
  const onSale = bookableRange(useWorkplace());
  return (
    <Card flush>
      {onSale ? (
        <Finder {...onSale} onSell={onSell} />
      ) : (
        <EmptyState
          illustration="closed"
          title={t('manage.empty.out_of_season.title')}
          body={t('manage.empty.out_of_season.body')}
        />
      )}
    </Card>
  );
}

function Finder({ first, last, onSell }) {
  const { t } = useTranslation();
  const [{ start = first, days = WEEK }, change] = useAddress(FIELDS);
  const [onlyFree, setOnlyFree] = useState(false);
  const from = clampDate(start, first, last);
  const range = { from, to: addDays(from, Math.max(days, 2 * WEEK) - 1) };
  const query = useDeskQuery(queryKeys.occupancy, useApi().desk.occupancy, range, {
    placeholderData: keepPreviousData,
  });

  return (
    <>
      <Group p="lg" pb="md" gap="sm">
        <Text c="mute">{t('bookings.spots.from')}</Text>
        <DaySwitcher
          date={from}
          min={first}
          max={last}
          onChange={(date) => change({ start: date })}
        />
        <Group gap="sm" mr="auto">
          <Text c="mute">{t('bookings.spots.for')}</Text>
          <NativeSelect
            aria-label={t('bookings.spots.length')}
            data={LENGTHS.map((count) => ({
              value: String(count),
              label: t('desk.days', { count }),
            }))}
            value={String(days)}
            onChange={(event) => change({ days: event.target.value })}
          />
        </Group>
        <Switch
          label={t('bookings.spots.onlyFree')}
          styles={{ body: { paddingBlock: 10 } }}
          checked={onlyFree}
          onChange={(event) => setOnlyFree(event.target.checked)}
        />
      </Group>
      <QueryView query={query}>
        {(occupancy) => <Results {...occupancy} days={days} onlyFree={onlyFree} onSell={onSell} />}
      </QueryView>
    </>
  );
}

function Results({ dates, spots, days, onlyFree, onSell }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const free = spots.filter(({ states }) =>
    states.slice(0, days).every((state) => state === 'free'),
  );
  const listed = onlyFree ? free : spots;
  const summary = t('bookings.spots.free', {
    count: free.length,
    dates: formats.dates(dates.slice(0, days)),
  });
  if (listed.length === 0) return <EmptyState title={summary} body={t('bookings.spots.advice')} />;

  return (
    <>
      <Text role="status" px="lg" pb="md">
        <b>{summary}.</b>{' '}
        <Text span c="mute">
          {t('bookings.spots.hint')}
        </Text>
      </Text>
      <SpotsByDays dates={dates} spots={listed.slice(0, rows)} days={days} onSell={onSell}>
        {listed.length > rows && (
          <Center p="lg" pos="sticky" left={0}>
            <Button variant="outline" onClick={() => setRows(rows + ROWS_AT_A_TIME)}>
              {t('common.showMore')}
            </Button>
          </Center>
        )}
      </SpotsByDays>
    </>
  );
}
