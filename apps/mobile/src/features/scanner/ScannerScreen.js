import { useRedeem } from '@battigia/app-kit';
import { colors } from '@battigia/theme';
import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { QrCamera } from '../../platform/QrCamera';
import { useCamera } from '../../platform/useCamera';
import { BackHeader } from '../../ui';
import { CheckIn } from '../check-in/CheckIn';
import { useCheckIn } from '../check-in/useCheckIn';
import { Workplace } from '../desk/Workplace';
import { Redeem } from '../redeem/Redeem';
import { TypedCodeSheet } from './TypedCodeSheet';
import { useOncePerCode } from './useOncePerCode';
import { ScannerContext } from './useScanner';

export function ScannerScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  return (
    <Workplace
      establishmentId={params.establishmentId}
      header={<BackHeader title={t('scanner.title')} />}
    >
      <Scanner
        mode={params.mode === 'redeem' ? 'redeem' : 'check-in'}
        setMode={(mode) => navigation.setParams({ mode })}
      />
    </Workplace>
  );
}

/** The camera runs on beneath whatever the mode draws, so the next code needs no tap. */
function Scanner({ mode, setMode }) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const camera = useCamera();
  const [torch, setTorch] = useState(false);
  const [typed, setTyped] = useState(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const checkIn = useCheckIn();
  const redeem = useRedeem();
  const { lookUp, isBusy, isIdle } = mode === 'redeem' ? redeem : checkIn;
  const codes = useOncePerCode(lookUp.mutate, {
    isListening: isOnline && !isBusy && typed === null,
    isIdle,
  });

  function redeemInstead() {
    checkIn.next();
    setMode('redeem');
    redeem.lookUp.mutate(checkIn.lookUp.variables);
  }

  const scanner = { mode, setMode, camera, torch, setTorch, setTyped, lookUp, codes };
  return (
    <ScannerContext value={scanner}>
      <View style={styles.screen}>
        {isFocused && camera.status === 'ready' && (
          <QrCamera torch={torch} onCode={codes.see} onFailure={camera.fail} />
        )}
        {mode === 'redeem' ? (
          <Redeem flow={redeem} />
        ) : (
          <CheckIn flow={checkIn} onRedeem={redeemInstead} />
        )}
        {typed !== null && <TypedCodeSheet typed={typed} />}
      </View>
    </ScannerContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.ink },
});
