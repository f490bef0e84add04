import { bookableRange, clampDate } from '@battigia/rules';
import { Button } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../session';
import { Icon } from '../../ui';

/** Starts a sale for `date`, or for the nearest day on sale. It is gone once the season is over. */
export function SellButton({ date, onSell }) {
  const { t } = useTranslation();
  const range = bookableRange(useWorkplace());
  if (!range) return null;
  const day = clampDate(date, range.first, range.last);
  return (
    <Button leftSection={<Icon path={mdiPlus} />} onClick={() => onSell({ from: day, to: day })}>
      {t('desk.sale.title')}
    </Button>
  );
}
