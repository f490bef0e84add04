import { dialLink } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './Toast';

/** Gives `call(phone)`. A device that cannot call shows the number instead. */
export function useCall() {
  const { t } = useTranslation();
  const toast = useToast();
  return (phone) =>
    Linking.openURL(dialLink(phone)).catch(() => toast(t('establishment.cannotCall', { phone })));
}
