import { Button, Stack, Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import classes from './PagedTable.module.css';
import { Problem } from './Problem';
import { QueryView } from './QueryView';

const allItems = ({ pages }) => pages.flatMap((page) => page.items);

/** `fetchPage(cursor)` gives `{ items, nextCursor }`. The query's data is all items so far. */
export function usePagedQuery(queryKey, fetchPage) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: allItems,
  });
}

/**
 * A column is `{ title, cell(item), align?, width?, hideTitle? }`. With `onOpen`, a click on a row
 * opens it, and its first cell is a button for the keyboard. A table of bare figures `keepsColumns`
 * on a phone too.
 */
export function PagedTable({
  query,
  label,
  columns,
  empty,
  onOpen,
  keepsColumns,
  keyOf = (item) => item.id,
}) {
  return (
    <QueryView query={query} empty={empty}>
      {(data) => (
        <>
          <Table.ScrollContainer
            type="native"
            minWidth={560}
            tabIndex={0}
            pos="relative"
            className={keepsColumns ? undefined : classes.list}
          >
            <Table
              aria-label={label}
              aria-busy={query.isPlaceholderData}
              highlightOnHover={Boolean(onOpen)}
              highlightOnHoverColor="bg"
            >
              <Table.Thead>
                <Table.Tr>
                  {columns.map(({ title, align, width, hideTitle }) => (
                    <Table.Th key={title} ta={align} w={width}>
                      {hideTitle ? <VisuallyHidden>{title}</VisuallyHidden> : title}
                    </Table.Th>
                  ))}
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {(data.items ?? data).map((item) => (
                  <Row key={keyOf(item)} item={item} columns={columns} onOpen={onOpen} />
                ))}
              </Table.Tbody>
            </Table>
          </Table.ScrollContainer>
          {query.hasNextPage && <ShowMore query={query} />}
        </>
      )}
    </QueryView>
  );
}

function Row({ item, columns, onOpen }) {
  const opening = onOpen && { onClick: () => onOpen(item), style: { cursor: 'pointer' } };
  return (
    <Table.Tr {...opening}>
      {columns.map(({ title, align, cell }, index) => (
        <Table.Td key={title} ta={align} data-align={align}>
          {onOpen && index === 0 ? (
            <UnstyledButton display="block">{cell(item)}</UnstyledButton>
          ) : (
            cell(item)
          )}
        </Table.Td>
      ))}
    </Table.Tr>
  );
}

export function ShowMore({ query }) {
  const { t } = useTranslation();
  return (
    <Stack align="center" p="lg">
      {query.isFetchNextPageError && <Problem error={query.error} />}
      <Button
        variant="outline"
        loading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}
      >
        {t('common.showMore')}
      </Button>
    </Stack>
  );
}
