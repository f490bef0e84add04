import { DATE_ORDERS, SHEET_FIELDS, rowLetters } from '@battigia/rules';
import {
  Button,
  Checkbox,
  Group,
  NativeSelect,
  Radio,
  SimpleGrid,
  Stack,
  Text,
} from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Card, Notice } from '../../ui';
import { useProblemText } from './useProblemText';

// These ask a question, to which what is on the screen may already be the answer.
const DOUBTS = ['unmatched_dates', 'several_sheets'];
const DATE_DOUBTS = ['month_first_date', 'ambiguous_date'];
const LEFT_OUT = { color: 'var(--color-mute)', background: 'var(--color-bg)' };
const ON_NOTICE = { borderColor: 'var(--color-mute)' };
const ONE_LINE = {
  display: 'block',
  overflow: 'hidden',
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
};

export function ColumnMatch({ preview: { columns, problems, sheet, sheets }, choice, onChoice }) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const fields = choice.columns ?? columns.map(({ field }) => field ?? '');
  const options = [
    { value: '', label: t('import.columns.leaveOut') },
    ...SHEET_FIELDS.map((value) => ({ value, label: t(`subscriptions.fields.${value}`) })),
  ];
  const accept = (code) =>
    onChoice(code === 'several_sheets' ? { ...choice, sheet } : { ...choice, columns: fields });
  const asksDateOrder = choice.dateOrder || problems.some(({ code }) => DATE_DOUBTS.includes(code));
  const isOldSheet =
    choice.moveDates !== undefined || problems.some(({ code }) => code === 'earlier_season');

  const sheetPicker = sheets.length > 1 && (
    <NativeSelect
      aria-label={t('import.columns.sheet')}
      data={sheets}
      value={choice.sheet ?? sheet}
      onChange={(event) => onChoice({ sheet: event.target.value })}
    />
  );

  return (
    <Card title={t('import.columns.title')} note={t('import.columns.note')} aside={sheetPicker}>
      <Stack>
        <SimpleGrid minColWidth={124} autoFlow="auto-fill">
          {columns.map(
            ({ heading, sample }, index) =>
              (heading || sample) && (
                <NativeSelect
                  key={index}
                  label={heading || t('import.columns.unnamed', { letter: rowLetters(index + 1) })}
                  description={sample || t('import.columns.empty')}
                  styles={{
                    label: ONE_LINE,
                    description: ONE_LINE,
                    input: fields[index] ? { fontWeight: 600 } : LEFT_OUT,
                  }}
                  rightSectionWidth={30}
                  data={options}
                  value={fields[index]}
                  onChange={(event) =>
                    onChoice({ ...choice, columns: withField(fields, index, event.target.value) })
                  }
                />
              ),
          )}
        </SimpleGrid>
        {problems
          .filter(({ line }) => !line)
          .map((problem) => (
            <Notice key={problem.code + problem.field} tone="sun">
              <Text>{problemText(problem)}</Text>
              {DOUBTS.includes(problem.code) && (
                <Button variant="default" mt="sm" onClick={() => accept(problem.code)}>
                  {t(`import.accept.${problem.code}`, { sheet })}
                </Button>
              )}
            </Notice>
          ))}
        {isOldSheet && (
          <Notice tone={choice.moveDates ? 'sea' : 'sun'} title={t('import.moveDates.title')}>
            <Checkbox
              py="sm"
              styles={{ input: ON_NOTICE }}
              label={t('import.moveDates.label')}
              checked={Boolean(choice.moveDates)}
              onChange={(event) => onChoice({ ...choice, moveDates: event.target.checked })}
            />
          </Notice>
        )}
        {asksDateOrder && (
          <Notice tone={choice.dateOrder ? 'sea' : 'sun'}>
            <Radio.Group
              label={t('import.dateOrder.question')}
              labelProps={{ fz: 'md' }}
              value={choice.dateOrder ?? null}
              onChange={(dateOrder) => onChoice({ ...choice, dateOrder })}
            >
              <Group gap="xl" mt="sm">
                {DATE_ORDERS.map((order) => (
                  <Radio
                    styles={{ radio: ON_NOTICE }}
                    key={order}
                    value={order}
                    label={t(`import.dateOrder.${order}`)}
                  />
                ))}
              </Group>
            </Radio.Group>
          </Notice>
        )}
      </Stack>
    </Card>
  );
}

/** A field belongs to one column, so giving it to this one takes it from any other. */
const withField = (fields, index, field) =>
  fields.map((each) => (each === field ? '' : each)).with(index, field);
