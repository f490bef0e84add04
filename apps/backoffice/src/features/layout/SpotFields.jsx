import { changeSpots, layoutSpotField } from '@battigia/rules';
import { Checkbox, Group, NumberInput, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { MoneyInput, amountText, typedAmount } from '../../ui';
import { useLiveField } from './useLiveField';

const { shape } = layoutSpotField;
const SCHEMAS = { ...shape, dayPriceCents: typedAmount(shape.dayPriceCents) };

/** What all of the spots have in a field, or undefined if they differ. */
function sharedValue(spots, field) {
  return spots.every((spot) => spot[field] === spots[0][field]) ? spots[0][field] : undefined;
}

function useSpotField(editor, field, toText = (value) => value) {
  const { t } = useTranslation();
  const shared = sharedValue(editor.selected, field);
  const live = useLiveField({
    editor,
    value: shared === undefined ? '' : toText(shared),
    schema: SCHEMAS[field],
    change: (spots, value) => changeSpots(spots, editor.selectedIds, { [field]: value }),
  });
  return {
    ...live,
    label: t(`layout.fields.${field}`),
    placeholder: shared === undefined ? t('layout.fields.mixed') : undefined,
  };
}

export function SpotFields({ editor }) {
  const { t } = useTranslation();
  const { selected, selectedIds, duplicates } = editor;
  const label = useSpotField(editor, 'label');
  const price = useSpotField(editor, 'dayPriceCents', amountText);
  const loungers = useSpotField(editor, 'loungers');
  const isOnline = sharedValue(selected, 'soldOnline');
  const clash = duplicates.includes(selected[0]) && t('layout.fields.labelTaken');

  return (
    <>
      {selected.length === 1 && (
        <TextInput autoComplete="off" {...label} error={label.error || clash} />
      )}
      <Group grow gap="sm" align="flex-start">
        <MoneyInput {...price} />
        <NumberInput hideControls inputMode="numeric" {...loungers} />
      </Group>
      <Checkbox
        py="xs"
        label={t('layout.looks.free')}
        checked={isOnline === true}
        indeterminate={isOnline === undefined}
        onChange={() =>
          editor.edit((spots) => changeSpots(spots, selectedIds, { soldOnline: !isOnline }))
        }
      />
    </>
  );
}
