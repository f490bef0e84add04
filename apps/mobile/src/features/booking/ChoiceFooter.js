import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Button, Notice, Text, WRAPPING_ROW, Words } from '../../ui';

/** What has been chosen so far, what it comes to, and the way back to the summary. */
export function ChoiceFooter({ choice, summary, limitText, totalCents, onDone }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      {choice.isRefused && <Notice tone="sun" icon="information-outline" title={limitText} />}
      <View style={styles.row}>
        <Words aria-live="polite">
          <Text variant="note" color="mute">
            {summary}
          </Text>
          <Text variant="large">{formats.money(totalCents)}</Text>
        </Words>
        <Button disabled={choice.chosen.length === 0} onPress={onDone} style={styles.done}>
          {t('common.done')}
        </Button>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...WRAPPING_ROW, gap: space.md },
  done: { minWidth: '40%', marginLeft: 'auto' },
});
