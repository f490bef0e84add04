import { firstLayout, rowLetters } from '@battigia/rules';
import { Checkbox, NumberInput, SimpleGrid } from '@mantine/core';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BeachPlan, Card, EmptyState, MoneyInput, amountText } from '../../ui';
import { Pair } from '../establishment/DetailsFields';
import { gridSchema, priceOfRow, rowPriceField } from './useJoinForms';

const NARROWEST_PREVIEW_SPOT = 18;

const readPrices = (typedPrices) =>
  typedPrices.map((typed) => typed && rowPriceField.safeParse(typed).data);

export function GridFields({ form }) {
  const { t } = useTranslation();
  const count = (name) => ({
    label: t(`join.grid.${name}`),
    hideControls: true,
    inputMode: 'numeric',
    ...form.getInputProps(name),
  });
  return (
    <>
      <Pair>
        <NumberInput autoFocus {...count('rows')} />
        <NumberInput {...count('columns')} />
        <NumberInput {...count('loungers')} />
      </Pair>
      <Checkbox
        label={t('join.grid.walkway')}
        py="sm"
        {...form.getInputProps('hasWalkway', { type: 'checkbox' })}
      />
    </>
  );
}

export function PriceFields({ form, rows }) {
  const { t } = useTranslation();
  const prices = readPrices(form.values.prices.slice(0, rows));
  return (
    <SimpleGrid cols={rows > 8 ? 3 : 2} spacing="md">
      {prices.map((_, index) => {
        const inherited = priceOfRow(prices, index);
        return (
          <MoneyInput
            key={index}
            autoFocus={index === 0}
            label={t('join.pricing.row', { row: rowLetters(index + 1) })}
            placeholder={inherited && amountText(inherited)}
            {...form.getInputProps(`prices.${index}`)}
          />
        );
      })}
    </SimpleGrid>
  );
}

function previewSpots(grid, typedPrices) {
  if (!gridSchema.safeParse(grid).success) return [];
  const prices = readPrices(typedPrices);
  return firstLayout(grid).map((spot) => ({
    ...spot,
    id: spot.label,
    priceCents: priceOfRow(prices, spot.row),
  }));
}

export function PlanPreview({ grid, typedPrices }) {
  const { t } = useTranslation();
  const spots = useDeferredValue(
    useMemo(() => previewSpots(grid, typedPrices), [grid, typedPrices]),
  );
  if (spots.length === 0) {
    return (
      <Card>
        <EmptyState
          illustration="closed"
          title={t('join.grid.noPreview')}
          body={t('join.grid.noPreviewBody')}
        />
      </Card>
    );
  }
  const legend = [{ look: 'free', label: t('join.grid.total', { count: spots.length }) }];
  return (
    <BeachPlan
      spots={spots}
      lookOf={() => 'free'}
      legend={legend}
      minSpotWidth={NARROWEST_PREVIEW_SPOT}
      maxHeight="66dvh"
    />
  );
}
