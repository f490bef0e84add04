import { quoteStay } from '@battigia/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineHint, useIsOnline } from '../../connection';
import { useFormats } from '../../locales';
import { BackHeader, Button, QueryView, Screen } from '../../ui';
import { useEstablishment } from '../establishment/useEstablishment';
import { PaymentSheet } from '../payment/PaymentSheet';
import { ProblemNotice } from '../payment/ProblemNotice';
import { useCheckout } from '../payment/useCheckout';
import { AddDaysSheet } from './AddDaysSheet';
import { BrokenLink } from './BrokenLink';
import { PriceCard } from './PriceCard';
import { RefundTerms } from './RefundTerms';
import { StayCard } from './StayCard';
import { readStay, useStayOffer } from './useStay';

export function BookingSummaryScreen({ route }) {
  const stay = readStay(route.params);
  return stay ? <StayLoader stay={stay} orderId={route.params.orderId} /> : <BrokenLink />;
}

function StayLoader({ stay, orderId }) {
  const { t } = useTranslation();
  const establishment = useEstablishment(stay.establishmentId);
  const offer = useStayOffer(stay);

  const missing = [establishment, offer].find((query) => !query.data);
  if (missing) {
    return (
      <Screen scroll header={<BackHeader title={t('booking.title')} />}>
        <QueryView query={missing} />
      </Screen>
    );
  }

  return (
    <Summary
      // What was refused for one stay says nothing about the next.
      key={[stay.spotIds, stay.dates].join()}
      stay={stay}
      orderId={orderId}
      establishment={establishment.data}
      offer={offer}
    />
  );
}

function Summary({ stay, orderId, establishment, offer }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isAddingDays, setAddingDays] = useState(false);

  const { establishmentId, spotIds, dates } = stay;
  const backToPlan = () => navigation.popTo('Establishment', { establishmentId, date: dates[0] });
  const addSpot = () =>
    navigation.navigate('AddSpot', { establishmentId, spots: spotIds.join(), dates: dates.join() });

  function setDays(chosen) {
    setAddingDays(false);
    navigation.setParams({ dates: chosen.join(), orderId: undefined });
  }

  // Whether a spot is still free is the server's to say at Pay: a taken one may be our own hold.
  const { spots, days } = offer.data;
  const quote = quoteStay(days);
  const { problem, ...checkout } = useCheckout({ orderId, onSpotLost: backToPlan });

  // "Not refundable" sits by Pay, where a small screen cannot scroll it out of sight.
  const terms = { days, timeZone: establishment.timeZone };
  const footer = (
    <>
      {problem ? <ProblemNotice problem={problem} /> : <RefundTerms kind="final" {...terms} />}
      <Button
        kind="main"
        disabled={!isOnline}
        loading={checkout.isBusy || offer.isPlaceholderData}
        onPress={() => checkout.pay(quote)}
      >
        {problem && !problem.isRefusal
          ? t('common.retry')
          : t('booking.pay', { total: formats.money(quote.totalCents) })}
      </Button>
      <OfflineHint>{t('connection.neededToPay')}</OfflineHint>
    </>
  );

  return (
    <>
      <Screen
        scroll
        header={<BackHeader title={t('booking.title')} onBack={backToPlan} />}
        footer={footer}
      >
        <StayCard
          establishment={establishment}
          spots={spots}
          dates={dates}
          onAddSpot={addSpot}
          onAddDays={() => setAddingDays(true)}
          disabled={checkout.isBusy}
        />
        <PriceCard prices={quote.prices} totalLabel={t('booking.total')} />
        <RefundTerms kind="refundable" {...terms} />
      </Screen>
      {isAddingDays && <AddDaysSheet stay={stay} establishment={establishment} onDone={setDays} />}
      <PaymentSheet
        payment={checkout.payment}
        hidden={checkout.isGivingUp}
        onClose={checkout.giveUp}
      />
    </>
  );
}
