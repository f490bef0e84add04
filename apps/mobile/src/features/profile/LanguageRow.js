import { LANGUAGES } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguageChoice } from '../../locales';
import { Option, Sheet, Text } from '../../ui';
import { LeadingRow } from './Section';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const { choice, choose, deviceLanguage } = useLanguageChoice();
  const [isOpen, setOpen] = useState(false);

  // Each language speaks for itself, so it can be found from any other.
  const nameOf = (lng) => t('profile.language.own', { lng });
  const options = [
    { value: 'device', title: t('profile.language.device'), note: nameOf(deviceLanguage) },
    ...LANGUAGES.map((lng) => ({
      value: lng,
      title: nameOf(lng),
      note: t('profile.language.always', { lng }),
    })),
  ];

  function pick(value) {
    choose(value);
    setOpen(false);
  }

  return (
    <>
      <LeadingRow
        icon="translate"
        title={t('profile.language.title')}
        note={nameOf(i18n.language)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('profile.language.title')} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t('profile.language.title')} style={styles.options}>
          {options.map(({ value, ...words }) => (
            <Option key={value} {...words} checked={value === choice} onPress={() => pick(value)} />
          ))}
        </View>
        <Text variant="note" color="mute">
          {t('profile.language.note')}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
});
