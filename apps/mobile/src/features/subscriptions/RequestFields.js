import { LIMITS } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Button, FormField, Text } from '../../ui';
import { SeasonDateField } from './SeasonDateField';

const CODE_KEYBOARD = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'done',
};

export function RequestFields({ control, season, onOpenPlan }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const explain = (max) => (rule) => t(`subscriptions.form.rules.${rule}`, { max });

  return (
    <>
      <FormField
        {...CODE_KEYBOARD}
        control={control}
        name="spotLabel"
        icon="umbrella-beach-outline"
        label={t('subscriptions.form.spot')}
        hint={t('subscriptions.form.spotHint')}
        explain={explain(LIMITS.spotLabelLength)}
      />
      <Button kind="soft" icon="view-grid-outline" onPress={onOpenPlan} style={styles.plan}>
        {t('subscriptions.plan.open')}
      </Button>
      <FormField
        {...CODE_KEYBOARD}
        control={control}
        name="number"
        icon="pound"
        label={t('subscriptions.form.number')}
        hint={t('subscriptions.form.numberHint')}
        explain={explain(LIMITS.subscriptionNumberLength)}
      />
      <View style={styles.dates}>
        <SeasonDateField control={control} name="seasonStart" season={season} />
        <SeasonDateField control={control} name="seasonEnd" season={season} />
      </View>
      <Text variant="note" color="mute">
        {t('subscriptions.form.datesHint', { season: formats.season(season) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  plan: { marginBottom: space.sm },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, marginTop: space.sm },
});
