import { quickDebits } from '@battigia/rules';
import { sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Chip, Field, textStyles } from '../../ui';

export function AmountField({ sale, cents, problem, disabled, onType, onSubmit }) {
  const { t } = useTranslation();
  const { money, price } = useFormats();
  const balance = money(sale.balanceCents);

  return (
    <>
      <Field
        icon="currency-eur"
        inputMode="decimal"
        autoComplete="off"
        label={t('redeem.amount')}
        error={problem && t(`redeem.problems.${problem}`, { balance })}
        readOnly={disabled}
        value={sale.typed}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        inputStyle={styles.amount}
      />
      <View style={styles.choices}>
        {quickDebits(sale.balanceCents).map((choice) => (
          <Chip
            key={choice}
            selected={choice === cents}
            disabled={disabled}
            onPress={() => onType(money(choice).replace(/[€\s]/g, ''))}
            style={styles.choice}
          >
            {choice === sale.balanceCents
              ? t('redeem.all', { amount: price(choice) })
              : price(choice)}
          </Chip>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { ...textStyles.figure, minHeight: 64, paddingLeft: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, minWidth: sizes.touch, justifyContent: 'center' },
});
