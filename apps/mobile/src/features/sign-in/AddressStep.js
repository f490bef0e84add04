import { usePublicOptions } from '@battigia/app-kit';
import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackButton } from '../../platform/useBackButton';
import { useApi, useSession } from '../../session';
import { Button, Notice, Text } from '../../ui';
import { AddressForm } from './AddressForm';
import { SmallPrint } from './SmallPrint';
import { StepHeading } from './WelcomeFrame';

const FAREWELLS = {
  expired: { tone: 'sun', icon: 'clock-alert-outline', text: 'errors.signed_out' },
  signedOutEverywhere: { tone: 'ok', icon: 'check-circle-outline', text: 'signIn.outEverywhere' },
  deleted: { tone: 'ok', icon: 'check-circle-outline', text: 'signIn.deleted' },
};

export function AddressStep({ channel, onSwitch, ...form }) {
  const { t } = useTranslation();
  const { accounts } = useApi();
  const { data: options } = usePublicOptions();
  const farewell = FAREWELLS[useSession().status];
  const other = channel === 'email' ? 'phone' : 'email';

  useBackButton(channel === 'phone' && (() => onSwitch(other)));

  return (
    <>
      <StepHeading title={t('signIn.headline')}>{t('signIn.promise')}</StepHeading>
      {farewell && (
        <Notice tone={farewell.tone} icon={farewell.icon}>
          {t(farewell.text)}
        </Notice>
      )}
      <AddressForm
        {...form}
        key={channel}
        channel={channel}
        sendCode={(address) => accounts.requestCode({ [channel]: address })}
      />
      <Text variant="note" color="mute" align="center">
        {t('signIn.noPassword', { context: channel })}
      </Text>
      {options?.smsSignIn && (
        <Button kind="text" onPress={() => onSwitch(other)} style={styles.switch}>
          {t(`signIn.switchTo.${other}`)}
        </Button>
      )}
      <SmallPrint />
    </>
  );
}

const styles = StyleSheet.create({
  switch: { marginVertical: -space.sm },
});
