import { Tabs } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useWorkplace } from '../../session';
import { PageHeader } from '../../ui';
import { CloseDayLink } from '../closure/CloseDayLink';
import { SaleDialog } from '../desk/SaleDialog';
import { SellButton } from '../desk/SellButton';
import { useAddress } from '../desk/useAddress';
import { BookingTable } from './BookingTable';
import { FreeSpots } from './FreeSpots';

const VIEWS = ['list', 'spots'];
const FIELDS = { view: z.enum(VIEWS) };

export function BookingsPage() {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const [{ view = 'list' }, change] = useAddress(FIELDS);
  const [wanted, setWanted] = useState(null);

  return (
    <>
      <PageHeader title={t('nav.bookings')}>
        <CloseDayLink date={today}>{t('closure.title')}</CloseDayLink>
        <SellButton date={today} onSell={setWanted} />
      </PageHeader>
      <Tabs keepMounted={false} value={view} onChange={(chosen) => change({ view: chosen })}>
        <Tabs.List mb="lg">
          {VIEWS.map((each) => (
            <Tabs.Tab key={each} value={each}>
              {t(`bookings.views.${each}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value="list">
          <BookingTable />
        </Tabs.Panel>
        <Tabs.Panel value="spots">
          <FreeSpots onSell={setWanted} />
        </Tabs.Panel>
      </Tabs>
      {wanted && <SaleDialog wanted={wanted} onClose={() => setWanted(null)} />}
    </>
  );
}
