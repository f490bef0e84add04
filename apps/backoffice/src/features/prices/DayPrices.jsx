import { capitalise } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Card, QueryView } from '../../ui';
import { useRowPrices } from '../layout/useRowPrices';
import classes from './PriceCalendar.module.css';

export function DayPrices({ date, period, rows, prices, query }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { priceRange } = useRowPrices();
  const names = new Map(rows.map(({ row, name }) => [row, name]));
  const title = capitalise(formats.date(date));
  return (
    <Card
      component="section"
      aria-label={title}
      title={title}
      note={period?.name ?? t('prices.base.title')}
      style={{ overflowWrap: 'anywhere' }}
    >
      <QueryView query={query}>
        {() => (
          <dl className={classes.rows} tabIndex={0}>
            {prices.map((range) => (
              <div key={range.row}>
                <dt>{t('prices.row', { name: names.get(range.row) })}</dt>
                <dd>{priceRange(range)}</dd>
              </div>
            ))}
          </dl>
        )}
      </QueryView>
    </Card>
  );
}
