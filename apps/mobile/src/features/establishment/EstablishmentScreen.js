import { bookableRange, clampDate, dateField } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../connection';
import { useFormats } from '../../locales';
import { BackHeader, EmptyState, QueryView, Screen } from '../../ui';
import { PlanPage } from '../plan/PlanPage';
import { About } from './About';
import { DateStrip } from './DateStrip';
import { DayNotice } from './DayNotice';
import { DayPlan } from './DayPlan';
import { EstablishmentHead, PHOTO_HEIGHT } from './EstablishmentHead';
import { PinnedHeader } from './PinnedHeader';
import { PlanHint } from './PlanHint';
import { useDayPlan, useEstablishment } from './useEstablishment';

export function EstablishmentScreen({ navigation, route }) {
  const { establishmentId, date, marked, again } = route.params;
  const query = useEstablishment(establishmentId);
  const establishment = query.data;

  useEffect(() => {
    navigation.setOptions({ title: establishment?.name });
  }, [navigation, establishment?.name]);

  if (!establishment) {
    return (
      <Screen scroll header={<BackHeader />}>
        <QueryView query={query} />
      </Screen>
    );
  }

  const range = bookableRange(establishment);
  if (!range) return <SeasonOver establishment={establishment} />;

  const wanted = dateField.safeParse(date).data ?? range.first;
  return (
    <OpenBeach
      establishment={establishment}
      range={range}
      date={clampDate(wanted, range.first, range.last)}
      markedIds={marked?.split(',') ?? []}
      againIds={again?.split(',') ?? []}
    />
  );
}

function OpenBeach({ establishment, range, date, markedIds, againIds }) {
  const navigation = useNavigation();
  const plan = useDayPlan(establishment.id, date);
  const [isPastPhoto, setPastPhoto] = useState(false);
  const pickDate = (picked) => navigation.setParams({ date: picked, marked: undefined });

  const header = (
    <>
      <EstablishmentHead establishment={establishment} showsBack={!isPastPhoto} />
      <View style={styles.day}>
        <OfflineBanner inline updatedAt={plan.dataUpdatedAt} />
        <DateStrip date={date} range={range} today={establishment.today} onPick={pickDate} />
        {plan.data && <DayNotice plan={plan.data} />}
      </View>
    </>
  );

  return (
    <Screen edgeToEdge footer={<PlanHint plan={plan.data} againIds={againIds} />}>
      <PlanPage header={header} onScroll={(offset) => setPastPhoto(offset > PHOTO_HEIGHT / 2)}>
        <DayPlan
          establishment={establishment}
          query={plan}
          markedIds={markedIds}
          againIds={againIds}
        />
        {!plan.isPending && <About establishment={establishment} />}
      </PlanPage>
      {isPastPhoto && <PinnedHeader name={establishment.name} date={date} />}
    </Screen>
  );
}

function SeasonOver({ establishment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useFormats().date(establishment.seasonEnd, 'long');
  const explore = () => navigation.popTo('Tabs', { screen: 'Explore' });
  return (
    <Screen edgeToEdge scroll contentStyle={styles.toTheEdges}>
      <EstablishmentHead establishment={establishment} showsBack />
      <EmptyState
        illustration="closed"
        title={t('establishment.seasonOver.title')}
        body={t('establishment.seasonOver.body', { date })}
        action={{ label: t('establishment.seasonOver.action'), onPress: explore }}
      />
      <About establishment={establishment} style={styles.about} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  about: { paddingHorizontal: space.lg },
  toTheEdges: { paddingTop: 0, paddingHorizontal: 0 },
});
