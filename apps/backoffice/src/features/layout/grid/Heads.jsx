import { mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../ui';
import { useRowPrices } from '../useRowPrices';
import classes from './Heads.module.css';

// The grid keeps the focus, so that its keys go on working after a click on a head.
function focusGrid(event) {
  event.preventDefault();
  event.currentTarget.closest('[role="grid"]').focus({ preventScroll: true, focusVisible: false });
}

function HeadButton({ label, ...props }) {
  return (
    <button
      type="button"
      tabIndex={-1}
      title={label}
      aria-label={label}
      className={classes.button}
      onMouseDown={focusGrid}
      {...props}
    />
  );
}

/** It picks a row or column that has spots, and closes one that has none. */
function LineButton({ axis, line, name, isGap, onPick, onClose, children }) {
  const { t } = useTranslation();
  if (name) {
    return (
      <HeadButton
        label={t(`layout.lines.${axis}`, { name })}
        onClick={(event) => onPick(axis, line, event)}
      >
        {children}
      </HeadButton>
    );
  }
  if (!onClose || !isGap(axis, line)) return null;
  return (
    <HeadButton label={t('layout.lines.close')} onClick={() => onClose(axis, line)}>
      <Icon path={mdiClose} size={16} />
    </HeadButton>
  );
}

export function ColumnHeads({ columns, used, ...props }) {
  const numbers = new Map(used.map((col, index) => [col, index + 1]));
  return (
    <div role="row" aria-rowindex={1} className={classes.columns} data-head>
      <div className={classes.corner} />
      {columns.map((col) => (
        <div
          key={col}
          role="columnheader"
          aria-colindex={col + 1}
          className={classes.column}
          style={{ '--col': col }}
        >
          <LineButton axis="col" line={col} name={numbers.get(col)} {...props}>
            <span>{numbers.get(col)}</span>
          </LineButton>
        </div>
      ))}
    </div>
  );
}

export function RowHead({ row, ...props }) {
  const { priceFrom } = useRowPrices();
  const price = row && priceFrom(row);
  return (
    <div role="rowheader" aria-colindex={1} className={classes.row} data-head>
      <LineButton axis="row" name={row && `${row.name}, ${price}`} {...props}>
        <b>{row?.name}</b> <span>{price}</span>
      </LineButton>
    </div>
  );
}
