import { useDeskWords, useFreeSpots, useSell, useWorkplace } from '@battigia/app-kit';
import { deskCustomerField, stayOf } from '@battigia/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BackHeader, Screen, useToast } from '../../ui';
import { routeDate } from '../desk/routeDate';
import { SpotPicker } from '../desk/SpotPicker';
import { Workplace } from '../desk/Workplace';
import { DatesLine } from './DatesLine';
import { SaleSheet } from './SaleSheet';

const resolver = zodResolver(deskCustomerField.omit({ paidWith: true }));
const defaultValues = { customerName: '', customerPhone: '', note: '' };

export function DeskSaleScreen({ route: { params } }) {
  const { t } = useTranslation();
  const header = <BackHeader title={t('deskSale.title')} />;
  return (
    <Workplace establishmentId={params.establishmentId} header={header}>
      <Screen header={header}>
        <DeskSale date={routeDate(params)} spotId={params.spotId} />
        <SafeAreaView edges={['bottom']} />
      </Screen>
    </Workplace>
  );
}

// The form lives here and not in its sheet, so what was typed outlasts a change of spot.
function DeskSale({ date, spotId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const words = useDeskWords();
  const { today } = useWorkplace();
  const form = useForm({ resolver, defaultValues });
  const [dates, setDates] = useState([date > today ? date : today]);
  const [spotIds, setSpotIds] = useState(spotId ? [spotId] : []);
  const [step, setStep] = useState(spotId ? 'details' : 'spot');

  const plan = useFreeSpots(dates);
  const spots = plan.data?.spots.filter((spot) => spotIds.includes(spot.id)) ?? [];
  const selling = useSell(({ bookings, customerName: name, paidWith, totalCents }) => {
    const about = { name, spots: stayOf(bookings).spotLabels.join(', ') };
    leave(t(`deskSale.sold.${paidWith}`, { ...about, amount: words.money(totalCents) }));
  });

  function leave(news) {
    toast(news);
    navigation.goBack();
  }

  function pick({ id }) {
    selling.forgetRefusal();
    setSpotIds(step === 'moreSpots' ? [...new Set([...spotIds, id])] : [id]);
    setStep('details');
  }

  function pickMore() {
    setSpotIds(spots.filter((spot) => spot.state === 'free').map((spot) => spot.id));
    setStep('moreSpots');
  }

  function changeDates(picked) {
    selling.forgetRefusal();
    setDates(picked);
  }

  // Giving up on an answer leads to the day's list, where the sale shows if it went through.
  function closeSheet() {
    if (selling.isUnanswered) leave(t('deskSale.unanswered.left'));
    else if (!selling.isPending) setStep('spot');
  }

  return (
    <>
      <SpotPicker plan={plan} chosenIds={spotIds} focusId={spotId} onPick={pick}>
        <DatesLine dates={dates} plan={plan.data} onChange={changeDates} />
      </SpotPicker>
      {step === 'details' && spots.length > 0 && (
        <SaleSheet
          form={form}
          spots={spots}
          dates={dates}
          isPriced={!plan.isPlaceholderData}
          selling={selling}
          onDates={changeDates}
          onMoreSpots={pickMore}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
