import { LIMITS } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FormField } from '../../ui';

/** A walk-in needs only a name, so the rest waits behind a button and the keyboard has room. */
export function CustomerFields({ form: { control, getValues }, readOnly }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(() =>
    getValues(['customerPhone', 'note']).some(Boolean),
  );
  const explain = (rule) => t(rule === 'too_small' ? 'deskSale.nameMissing' : 'desk.oddCharacters');
  const shared = { control, explain, readOnly };

  return (
    <>
      <FormField
        {...shared}
        autoFocus
        name="customerName"
        label={t('deskSale.name')}
        icon="account-outline"
        maxLength={LIMITS.textLength}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {showsAll ? (
        <>
          <FormField
            {...shared}
            name="customerPhone"
            label={t('deskSale.phone')}
            icon="phone-outline"
            maxLength={LIMITS.phoneLength}
            inputMode="tel"
            autoComplete="off"
          />
          <FormField
            {...shared}
            name="note"
            label={t('deskSale.note')}
            icon="note-text-outline"
            maxLength={LIMITS.noteLength}
          />
        </>
      ) : (
        <Button kind="text" icon="plus" onPress={() => setShowsAll(true)} style={styles.more}>
          {t('deskSale.more')}
        </Button>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginVertical: -space.sm },
});
