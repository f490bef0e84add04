import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../connection';
import { useFormats } from '../../locales';
import { Notice } from '../../ui';

function earningKind({ leastCents, mostCents }) {
  if (mostCents === 0) return 'nothing';
  return leastCents === mostCents ? 'fixed' : 'varies';
}

/** `earning` is null once no day can change. */
export function CalendarNotices({ subscription, earning }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOnline = useIsOnline();

  if (!earning || !isOnline) {
    const reason = earning ? 'offline' : 'noDaysLeft';
    return (
      <Notice tone="mute" icon="lock-outline" title={t(`calendar.${reason}.title`)}>
        {t(`calendar.${reason}.body`)}
      </Notice>
    );
  }

  return (
    <>
      <Notice tone="sun" icon="white-balance-sunny" title={t('calendar.hint')}>
        {t(`calendar.earns.${earningKind(earning)}`, {
          least: formats.money(earning.leastCents),
          most: formats.money(earning.mostCents),
        })}
      </Notice>
      {!subscription.soldOnline && (
        <Notice icon="storefront-outline">
          {t('calendar.deskOnly', { label: subscription.spotLabel })}
        </Notice>
      )}
    </>
  );
}
