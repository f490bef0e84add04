import { usePublicOptions } from '@battigia/app-kit';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../../locales';
import { useApi, useProfile, useProfileChange } from '../../session';
import { BackHeader, Button, Card, ListRow, Notice, QueryView, Screen, useToast } from '../../ui';
import { formatPhone } from './formatPhone';
import { VerifyNumber } from './VerifyNumber';

export function PhoneScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const phone = useProfile().data?.phone;
  const [isChanging, setChanging] = useState(false);

  function finish(outcome) {
    toast(t(`profile.phone.${outcome}`));
    navigation.popTo('Profile');
  }

  function draw({ smsSignIn }) {
    if (!smsSignIn) return <Notice icon="cellphone-off">{t('errors.sms_unavailable')}</Notice>;
    if (!phone || isChanging) return <VerifyNumber onVerified={() => finish('verified')} />;
    return (
      <CurrentNumber
        phone={phone}
        onChange={() => setChanging(true)}
        onRemoved={() => finish('removed')}
      />
    );
  }

  return (
    <Screen scroll header={<BackHeader title={t('signIn.phone')} />} contentStyle={styles.content}>
      <QueryView query={usePublicOptions()}>{draw}</QueryView>
    </Screen>
  );
}

function CurrentNumber({ phone, onChange, onRemoved }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const remove = useProfileChange(useApi().accounts.removePhone, onRemoved);
  return (
    <>
      <Card>
        <ListRow
          icon="cellphone-check"
          tone="ok"
          title={formatPhone(phone)}
          note={t('profile.phone.inUse')}
        />
      </Card>
      {remove.isError && <Notice tone="danger">{errorText(remove.error)}</Notice>}
      <Button kind="outline" onPress={onChange}>
        {t('signIn.changeEmail', { context: 'phone' })}
      </Button>
      <Button kind="danger" loading={remove.isPending} onPress={() => remove.mutate()}>
        {t('profile.phone.remove')}
      </Button>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg },
});
