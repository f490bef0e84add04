import { SHORT_CODE_LENGTH, readCode } from '@battigia/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineHint, useIsOnline } from '../../connection';
import { Button, Field, Sheet, textStyles } from '../../ui';
import { useScanner } from './useScanner';

export function TypedCodeSheet({ typed }) {
  const { t } = useTranslation();
  const { mode, setTyped, codes } = useScanner();
  const isOnline = useIsOnline();
  const [refused, setRefused] = useState(null);
  const length = SHORT_CODE_LENGTH;

  function submit() {
    if (!readCode(typed)) return setRefused(typed);
    if (!isOnline) return;
    setTyped(null);
    codes.read(typed);
  }

  return (
    <Sheet visible title={t('scanner.typed.title')} onClose={() => setTyped(null)}>
      <Field
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        label={t('scanner.typed.label')}
        hint={t('scanner.typed.hint', { length })}
        error={refused === typed ? t('scanner.typed.malformed', { length }) : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputStyle={styles.code}
      />
      <Button kind="main" disabled={!isOnline} onPress={submit}>
        {t(`scanner.typed.submit.${mode}`)}
      </Button>
      <OfflineHint />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { ...textStyles.title, minHeight: 64, letterSpacing: 4, textAlign: 'center' },
});
