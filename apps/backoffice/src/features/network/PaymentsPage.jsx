import { queryKeys } from '@battigia/api';
import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../session';
import { Card, EmptyState, PageHeader, QueryView, ShowMore, usePagedQuery } from '../../ui';
import { PaymentProblem } from './PaymentProblem';

export function PaymentsPage() {
  const { t } = useTranslation();
  const api = useApi();
  const query = usePagedQuery(queryKeys.paymentProblems, api.network.problems);
  const empty = (
    <Card>
      <EmptyState
        illustration="inbox"
        title={t('paymentProblems.empty')}
        body={t('paymentProblems.emptyBody')}
      />
    </Card>
  );

  return (
    <>
      <PageHeader above={t('frame.operator')} title={t('paymentProblems.title')} />
      <QueryView query={query} empty={empty}>
        {(problems) => (
          <Stack gap="lg">
            {problems.map((problem) => (
              <PaymentProblem key={problem.id} problem={problem} refresh={query.refetch} />
            ))}
            {query.hasNextPage && <ShowMore query={query} />}
          </Stack>
        )}
      </QueryView>
    </>
  );
}
