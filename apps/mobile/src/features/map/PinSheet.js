import { colors } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Sheet } from '../../ui';
import { EstablishmentCard } from '../explore/EstablishmentCard';
import { useOpenEstablishment } from '../explore/useOpenEstablishment';

/** The beach under a pin, or the neighbours that share one. */
export function PinSheet({ visible, beaches, date, today, onClose }) {
  const { t } = useTranslation();
  const [first] = beaches;
  const openFirst = useOpenEstablishment(first.id, date, onClose);
  const footer = beaches.length === 1 && (
    <Button kind="main" onPress={openFirst}>
      {t(first.freeSpots > 0 ? 'map.chooseSpot' : 'map.seeBeach')}
    </Button>
  );

  return (
    <Sheet visible={visible} onClose={onClose} title={first.town} footer={footer}>
      {beaches.map((beach) => (
        <EstablishmentCard
          key={beach.id}
          establishment={beach}
          date={date}
          today={today}
          onOpen={onClose}
          style={styles.card}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.line },
});
