import { useWorkplace } from '@battigia/app-kit';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../connection';
import { Button, ButtonRow } from '../../ui';

/** The gate only ever works on today, so on another date its place leads back there. */
export function GateButtons({ date, onDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id: establishmentId, today } = useWorkplace();
  const scan = (mode) => navigation.navigate('Scanner', { establishmentId, mode });

  if (date !== today) {
    return (
      <Button kind="soft" icon="calendar-today" onPress={() => onDate(today)}>
        {t('manage.backToToday')}
      </Button>
    );
  }
  return (
    <ButtonRow>
      <Button kind="main" icon="qrcode-scan" disabled={!isOnline} onPress={() => scan('check-in')}>
        {t('manage.checkIn')}
      </Button>
      <Button disabled={!isOnline} onPress={() => scan('redeem')}>
        {t('manage.redeem')}
      </Button>
    </ButtonRow>
  );
}
