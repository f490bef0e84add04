import { Group, Pagination, SegmentedControl, Text } from '@mantine/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Card, PagedTable, Tag } from '../../ui';
import { Guest } from '../desk/Guest';
import { useProblemText } from './useProblemText';

const PAGE_SIZE = 25;
const SKIPPED_LINES_NAMED = 20;
const TONES = { new: 'ok', present: 'mute', problem: 'danger' };

/** A page at a time, so that ten thousand rows cost no more to draw than a few. */
export function Rows({ title, rows, problems, skippedLines = [] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const card = useRef();
  const [view, setView] = useState({ filter: 'all', page: 1 });

  const among = (filter) => rows.filter(({ status }) => filter === 'all' || status === filter);
  const filters = ['all', ...Object.keys(TONES)].filter((each) => among(each).length > 0);
  const filter = filters.includes(view.filter) ? view.filter : 'all';
  const pageCount = Math.ceil(among(filter).length / PAGE_SIZE);
  const page = Math.min(view.page, pageCount);

  function turnTo(chosen) {
    setView({ filter, page: chosen });
    card.current.scrollIntoView();
  }

  const noteOf = ({ number, email, phone }) =>
    [number && t('subscriptions.numbered', { number }), email, phone].filter(Boolean).join(' · ');
  const columns = [
    { title: t('import.rows.line'), width: 56, cell: ({ line }) => <Text c="mute">{line}</Text> },
    {
      title: t('subscriptions.subscriber'),
      width: '40%',
      cell: (row) => (
        <Guest label={row.spotLabel ?? '?'} name={row.name ?? '–'} note={noteOf(row)} />
      ),
    },
    {
      title: t('subscriptions.dates'),
      cell: (row) => (row.seasonStart && row.seasonEnd ? formats.season(row) : '–'),
    },
    {
      title: t('import.rows.outcome'),
      width: '31%',
      cell: (row) => (
        <RowOutcome {...row} problems={problems.filter(({ line }) => line === row.line)} />
      ),
    },
  ];

  const filterControl = filters.length > 2 && (
    <SegmentedControl
      flex="none"
      aria-label={t('import.rows.outcome')}
      data={filters.map((value) => ({
        value,
        label: t(`import.rows.filter.${value}`, { total: among(value).length }),
      }))}
      value={filter}
      onChange={(chosen) => setView({ filter: chosen, page: 1 })}
    />
  );
  const lines =
    skippedLines.slice(0, SKIPPED_LINES_NAMED).join(', ') +
    (skippedLines.length > SKIPPED_LINES_NAMED ? '…' : '');

  return (
    <Card
      flush
      ref={card}
      title={title ?? t('import.rows.title')}
      note={lines && t('import.rows.skipped', { count: skippedLines.length, lines })}
      aside={filterControl}
    >
      <PagedTable
        query={{ data: among(filter).slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE) }}
        label={t('import.rows.title')}
        columns={columns}
        keyOf={({ line }) => line}
      />
      {pageCount > 1 && (
        <Group justify="center" p="lg">
          <Pagination
            size="xl"
            styles={{ control: { fontSize: 'inherit' } }}
            total={pageCount}
            value={page}
            getControlProps={(control) => ({ 'aria-label': t(`import.rows.${control}`) })}
            onChange={turnTo}
          />
        </Group>
      )}
    </Card>
  );
}

function RowOutcome({ status, bookedDays, problems }) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  return (
    <>
      <Tag tone={TONES[status]}>{t(`import.rows.status.${status}`)}</Tag>
      {problems.map((problem) => (
        <Text key={problem.field} size="sm" c="danger" mt={2}>
          {problemText(problem)}
        </Text>
      ))}
      {bookedDays > 0 && (
        <Text size="sm" c="sunInk" mt={2}>
          {t('import.rows.bookedDays', { count: bookedDays })}
        </Text>
      )}
    </>
  );
}
