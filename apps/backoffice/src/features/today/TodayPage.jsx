import { runsBeach } from '@battigia/rules';
import { Button } from '@mantine/core';
import { mdiPrinterOutline, mdiWalletOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useWorkplace } from '../../session';
import { Icon, LiveMark, PageHeader, QueryView } from '../../ui';
import { DaySwitcher } from '../desk/DaySwitcher';
import { RedeemDialog } from '../desk/RedeemDialog';
import { SaleDialog } from '../desk/SaleDialog';
import { SellButton } from '../desk/SellButton';
import { useChosenDate } from '../desk/useAddress';
import { SetUpChecklist } from '../join/SetUpChecklist';
import { DayBoard } from './DayBoard';
import { DayFigures } from './DayFigures';
import { DayNotice, StaleNotice } from './DayNotice';
import { DaySheet } from './DaySheet';
import classes from './Today.module.css';
import { useBeachDay } from './useBeachDay';

export function TodayPage() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { role, today } = useWorkplace();
  const [chosenDate, chooseDate] = useChosenDate();
  const date = runsBeach(role) ? chosenDate : today;
  const query = useBeachDay(date);
  const [selection, select] = useState(null);
  const [wanted, setWanted] = useState(null);
  const [isRedeeming, setRedeeming] = useState(false);
  const title =
    date === today ? t('nav.today') : t('today.otherDay', { date: formats.date(date, 'dayMonth') });

  // The panel stays with the guest to whom its spot was sold, even if they move.
  function follow(bookings) {
    const sold = bookings.find((each) => each.date === date && each.spotId === selection?.spotId);
    if (sold) select({ ...selection, bookingId: sold.id });
  }

  return (
    <>
      <div data-screen-only>
        <PageHeader title={title}>
          {!query.error && <LiveMark />}
          {runsBeach(role) && <DaySwitcher date={date} onChange={chooseDate} />}
          <Button
            variant="default"
            leftSection={<Icon path={mdiPrinterOutline} />}
            className={classes.print}
            aria-label={t('today.print')}
            disabled={!query.data}
            onClick={() => print()}
          >
            {t('today.print')}
          </Button>
          <Button
            variant="default"
            leftSection={<Icon path={mdiWalletOutline} />}
            onClick={() => setRedeeming(true)}
          >
            {t('manage.redeem')}
          </Button>
          <SellButton date={date} onSell={setWanted} />
        </PageHeader>
        <SetUpChecklist />
        <QueryView query={query}>
          {(day) => (
            <div className={classes.day} inert={query.isPlaceholderData}>
              {query.error && <StaleNotice updatedAt={query.dataUpdatedAt} />}
              <DayNotice day={day} onChooseDate={chooseDate} />
              <DayFigures day={day} />
              <DayBoard day={day} selection={selection} onSelect={select} onSell={setWanted} />
            </div>
          )}
        </QueryView>
      </div>
      {query.data && <DaySheet day={query.data} />}
      {wanted && <SaleDialog wanted={wanted} onSold={follow} onClose={() => setWanted(null)} />}
      {isRedeeming && <RedeemDialog onClose={() => setRedeeming(false)} />}
    </>
  );
}
