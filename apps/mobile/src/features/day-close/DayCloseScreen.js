import { useDayClose, useDeskWords, useWorkplace } from '@battigia/app-kit';
import { space } from '@battigia/theme';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../connection';
import { BackHeader, Card, Divider, ListRow, QueryView, Screen, Text } from '../../ui';
import { routeDate } from '../desk/routeDate';
import { SectionTitle } from '../desk/SectionTitle';
import { Workplace } from '../desk/Workplace';
import { TakingsCard } from './TakingsCard';

const TILL_ICONS = { cash: 'cash', card: 'credit-card-outline' };

export function DayCloseScreen({ route: { params } }) {
  const { t } = useTranslation();
  const header = <BackHeader title={t('dayClose.title')} />;
  return (
    <Workplace establishmentId={params.establishmentId} lowestRole="manager" header={header}>
      <DayClose header={header} date={routeDate(params)} />
    </Workplace>
  );
}

function DayClose({ header, date }) {
  const { today } = useWorkplace();
  const query = useDayClose(date ?? today);
  return (
    <Screen
      // With no control in it, the keyboard could not scroll it.
      tabIndex={0}
      scroll
      header={
        <>
          {header}
          <OfflineBanner updatedAt={query.dataUpdatedAt} />
        </>
      }
    >
      <QueryView query={query}>
        {(close) => (
          <>
            <TakingsCard close={close} />
            <Till lines={close.till} />
            <Redemptions entries={close.redemptions} totalCents={close.creditRedeemedCents} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Till({ lines }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();
  return (
    <>
      <SectionTitle title={t('dayClose.till.title')} style={styles.title} />
      <Card>
        {lines.map(({ paidWith, takenCents, returnedCents }) => (
          <Fragment key={paidWith}>
            <ListRow
              icon={TILL_ICONS[paidWith]}
              title={t(`dayClose.till.${paidWith}`)}
              note={t('dayClose.till.flow', { in: money(takenCents), out: money(returnedCents) })}
            >
              <Text variant="strong">{money(takenCents - returnedCents)}</Text>
            </ListRow>
            <Divider />
          </Fragment>
        ))}
        <Text variant="note" color="mute" style={styles.remark}>
          {t('dayClose.till.about')}
        </Text>
      </Card>
    </>
  );
}

function Redemptions({ entries, totalCents }) {
  const { t } = useTranslation();
  const { money, name, time } = useDeskWords();
  return (
    <>
      <SectionTitle title={t('dayClose.credit.title')} style={styles.title}>
        <Text variant="heading">{money(totalCents)}</Text>
      </SectionTitle>
      <Card>
        {entries.length === 0 && (
          <Text color="mute" style={styles.remark}>
            {t('dayClose.credit.none')}
          </Text>
        )}
        {entries.map(({ id, spotLabel, customerName, takenBy, createdAt, amountCents }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <ListRow
              label={spotLabel}
              title={name(customerName)}
              note={t('dayClose.credit.taken', { name: name(takenBy), time: time(createdAt) })}
            >
              <Text variant="strong">{money(amountCents)}</Text>
            </ListRow>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: -space.sm },
  remark: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
