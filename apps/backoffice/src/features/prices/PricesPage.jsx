import { clampDate, layoutRows } from '@battigia/rules';
import { Button, Stack } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useWorkplace } from '../../session';
import { Card, EmptyState, Icon, PageHeader, QueryView } from '../../ui';
import { useLayout } from '../layout/useLayout';
import { BasePriceDialog } from './BasePriceDialog';
import { PeriodDialog } from './PeriodDialog';
import { PriceCalendar } from './PriceCalendar';
import { PriceList } from './PriceList';
import { usePeriods } from './usePrices';

export function PricesPage() {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const layout = useLayout();
  const periods = usePeriods();
  const [editing, setEditing] = useState(null);
  const [date, setDate] = useState(today);
  const rows = useMemo(() => layoutRows(layout.data?.spots ?? []), [layout.data]);

  const prices = { rows, periods: periods.data };
  const onClose = () => setEditing(null);

  function showSaved({ from, to }) {
    setDate(clampDate(date, from, to));
    onClose();
  }

  function drawPrices() {
    if (rows.length === 0) return <NoSpots />;
    return (
      <Stack gap="lg">
        <PriceList onEdit={setEditing} {...prices} />
        <PriceCalendar date={date} onDate={setDate} {...prices} />
      </Stack>
    );
  }

  return (
    <>
      <PageHeader title={t('nav.prices')}>
        {rows.length > 0 && periods.data && (
          <Button
            leftSection={<Icon path={mdiPlus} />}
            onClick={() => setEditing({ kind: 'period' })}
          >
            {t('prices.addPeriod')}
          </Button>
        )}
      </PageHeader>
      <QueryView query={layout.data ? periods : layout}>{drawPrices}</QueryView>
      {editing?.kind === 'base' && <BasePriceDialog layout={layout.data} onClose={onClose} />}
      {editing?.kind === 'period' && (
        <PeriodDialog
          period={editing.period}
          periods={periods.data}
          spots={layout.data.spots}
          onSaved={showSaved}
          onClose={onClose}
        />
      )}
    </>
  );
}

function NoSpots() {
  const { t } = useTranslation();
  const { id } = useWorkplace();
  return (
    <Card>
      <EmptyState
        illustration="closed"
        title={t('prices.noSpots.title')}
        body={t('prices.noSpots.body')}
        action={
          <Button component={Link} to={`/${id}/layout`}>
            {t('prices.noSpots.action')}
          </Button>
        }
      />
    </Card>
  );
}
