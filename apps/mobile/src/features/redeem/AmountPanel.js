import { readDebit } from '@battigia/rules';
import { colors, radii, space } from '@battigia/theme';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineHint, useIsOnline } from '../../connection';
import { useFormats } from '../../locales';
import { Button } from '../../ui';
import { Fact } from '../desk/Fact';
import { AmountField } from './AmountField';
import { Cancellable } from './Cancellable';
import { Customer } from './Customer';
import { SaleNotice } from './SaleNotice';

// Someone on the way to 0,50 has done nothing wrong yet.
const UNFINISHED = ['empty', 'zero'];

/** It lies over the running camera, which can then read a new code if this one runs out. */
export function AmountPanel({ flow }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { top, bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [tried, setTried] = useState(null);
  const { sale, stage } = flow;
  const { cents, problem } = readDebit(sale.typed, sale.balanceCents);
  const isSending = stage === 'sending';

  function confirm() {
    setTried(sale.typed);
    if (cents && isOnline && stage === 'open') flow.confirm(cents);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <StatusBar style="light" />
      <View style={[styles.panel, { paddingBottom: bottom }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
          <Customer sale={sale} canLeave={!isSending} onLeave={flow.next} />
          <AmountField
            sale={sale}
            cents={cents}
            problem={(tried === sale.typed || !UNFINISHED.includes(problem)) && problem}
            disabled={isSending}
            onType={flow.type}
            onSubmit={confirm}
          />
          <Cancellable cents={Math.min(sale.cancellableCents, sale.balanceCents)} />
        </ScrollView>
        <View style={styles.footer}>
          <Fact label={t('redeem.left')} value={cents ? money(sale.balanceCents - cents) : '–'} />
          <SaleNotice flow={flow} />
          {stage === 'ranOut' ? (
            <Button icon="qrcode-scan" onPress={flow.next}>
              {t('redeem.scanNew')}
            </Button>
          ) : (
            <Button kind="main" loading={isSending} disabled={!isOnline} onPress={confirm}>
              {cents ? t('redeem.confirmAmount', { amount: money(cents) }) : t('redeem.confirm')}
            </Button>
          )}
          <OfflineHint />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
  form: { gap: space.md, padding: space.lg, paddingBottom: space.md },
  footer: {
    gap: space.md,
    padding: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
