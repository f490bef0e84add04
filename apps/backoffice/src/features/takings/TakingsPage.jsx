import { queryKeys } from '@battigia/api';
import { takingsRanges } from '@battigia/rules';
import { SimpleGrid, Stack } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useWorkplace } from '../../session';
import { PageHeader, QueryView } from '../../ui';
import { BookingDrawer } from '../desk/BookingPanel';
import { CreditAccount, SalesAccount, TillAccount } from './Accounts';
import { DailyCharts } from './DailyCharts';
import { ExportMenu } from './ExportMenu';
import { OpenRefunds, RefundsNotice } from './OpenRefunds';
import { RangePicker } from './RangePicker';
import { TakingsFigures } from './TakingsFigures';

function useBooks(range) {
  const { reports } = useApi();
  const { id } = useWorkplace();
  return useQuery({
    queryKey: queryKeys.takings(id, range),
    async queryFn() {
      const [takings, balances] = await Promise.all([
        reports.takings(id, range),
        reports.balances(id),
      ]);
      return { ...takings, ...balances };
    },
    placeholderData: keepPreviousData,
  });
}

export function TakingsPage() {
  const { t } = useTranslation();
  const presets = takingsRanges(useWorkplace());
  const isSeasonMonth =
    presets.thisMonth.from <= presets.season.to && presets.thisMonth.to >= presets.season.from;
  const [range, setRange] = useState(isSeasonMonth ? presets.thisMonth : presets.season);
  const [opened, setOpened] = useState(null);
  const books = useBooks(range);

  return (
    <>
      <PageHeader title={t('nav.takings')}>
        <ExportMenu range={range} />
      </PageHeader>
      <RangePicker presets={presets} range={range} onChange={setRange} />
      <QueryView query={books}>
        {({ totals, days, credit, refunds }) => (
          <Stack
            gap="lg"
            mt="lg"
            aria-busy={books.isPlaceholderData}
            opacity={books.isPlaceholderData ? 0.6 : 1}
          >
            <RefundsNotice status="failed" count={refunds.failedCount} />
            <RefundsNotice status="owed" count={refunds.owedCount} />
            <TakingsFigures totals={totals} days={days} />
            {days.length > 1 ? <DailyCharts days={days} /> : <TillAccount date={days[0].date} />}
            <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
              <SalesAccount totals={totals} />
              <CreditAccount totals={totals} credit={credit} />
            </SimpleGrid>
            {refunds.count > 0 && <OpenRefunds refunds={refunds} onOpen={setOpened} />}
          </Stack>
        )}
      </QueryView>
      <BookingDrawer opened={opened} onClose={() => setOpened(null)} />
    </>
  );
}
