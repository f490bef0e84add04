import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../ui';
import { useWorkplace } from '../desk/Workplace';

/** The gate only ever works on today, so on another date its place leads back there. */
export function GateButtons({ date, onDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <Button kind="main" icon="qrcode-scan" onPress={() => scan('check-in')}>
        {t('manage.checkIn')}
      </Button>
      <Button onPress={() => scan('redeem')}>{t('manage.redeem')}</Button>
    </ButtonRow>
  );
}
