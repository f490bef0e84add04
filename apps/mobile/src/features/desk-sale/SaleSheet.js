import { useDeskWords, useWorkplace } from '@battigia/app-kit';
import { LIMITS, saleTerms, sumCents } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Notice, Sheet, Text } from '../../ui';
import { AddDaysSheet } from '../booking/AddDaysSheet';
import { DeskProblem } from '../desk/DeskProblem';
import { CustomerFields } from './CustomerFields';
import { PayButtons } from './PayButtons';

const labelsOf = (spots) => spots.map((spot) => spot.label).join(', ');

export function SaleSheet({
  form,
  spots,
  dates,
  isPriced,
  selling,
  onDates,
  onMoreSpots,
  onClose,
}) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const workplace = useWorkplace();
  const [isAddingDays, setAddingDays] = useState(false);

  const spotIds = spots.map((spot) => spot.id);
  const totalCents = sumCents(spots.map((spot) => spot.priceCents));
  const { isSent } = selling;
  const gone = isSent || !isPriced ? [] : spots.filter((spot) => spot.state !== 'free');

  function sell(paidWith) {
    const terms = saleTerms({ spots, dates, paidWith }, workplace.today);
    return form.handleSubmit((customer) => selling.sell({ ...customer, ...terms }))();
  }

  function footer() {
    if (selling.isUnanswered) return <Unanswered onAskAgain={selling.askAgain} />;
    if (gone.length > 0) return <Gone spots={gone} onPickAnother={onMoreSpots} />;
    return (
      <>
        <DeskProblem error={selling.refusal} />
        <PayButtons
          isReady={isPriced}
          isForToday={dates.includes(workplace.today)}
          sending={selling.isPending && selling.paidWith}
          onPay={sell}
        />
      </>
    );
  }

  return (
    <Sheet
      visible
      title={t('deskSale.spots', { count: spots.length, spots: labelsOf(spots) })}
      aside={isPriced && <Text variant="large">{words.money(totalCents)}</Text>}
      footer={<View style={styles.footer}>{footer()}</View>}
      onClose={onClose}
    >
      <View style={styles.stay}>
        <Chip
          icon="calendar-plus"
          aria-label={t('deskSale.editDays', { days: words.days(dates) })}
          disabled={isSent}
          onPress={() => setAddingDays(true)}
        >
          {words.days(dates)}
        </Chip>
        {spots.length < LIMITS.spotsPerOrder && (
          <Chip icon="plus" disabled={isSent} onPress={onMoreSpots}>
            {t('deskSale.addSpot')}
          </Chip>
        )}
      </View>
      <CustomerFields form={form} readOnly={isSent} />
      {isAddingDays && (
        <AddDaysSheet
          stay={{ spotIds, dates, atDesk: true }}
          establishment={workplace}
          onDone={(picked) => {
            setAddingDays(false);
            onDates(picked);
          }}
        />
      )}
    </Sheet>
  );
}

function Unanswered({ onAskAgain }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="sun" icon="cloud-question-outline" title={t('deskSale.unanswered.title')}>
        {t('deskSale.unanswered.body')}
      </Notice>
      <Button kind="main" icon="refresh" onPress={onAskAgain}>
        {t('deskSale.unanswered.action')}
      </Button>
    </>
  );
}

function Gone({ spots, onPickAnother }) {
  const { t } = useTranslation();
  const title = t('deskSale.gone.title', { count: spots.length, spots: labelsOf(spots) });
  return (
    <>
      <Notice tone="danger" icon="alert-circle-outline" title={title}>
        {t('deskSale.gone.body')}
      </Notice>
      <Button kind="main" onPress={onPickAnother}>
        {t('deskSale.gone.action')}
      </Button>
    </>
  );
}

const styles = StyleSheet.create({
  stay: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  footer: { gap: space.sm },
});
