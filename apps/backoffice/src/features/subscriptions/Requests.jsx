import { Box, Button, Divider, Group } from '@mantine/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { useFormats } from '../../locales';
import { Card, Tag } from '../../ui';
import { RequestDialog } from './RequestDialog';
import { Subscriber } from './Subscriber';
import { useSubscribers } from './useSubscribers';

const FIRST_FEW = { status: 'pending', limit: 3 };

/** The first requests that wait for an answer, unless the list below is showing them all. */
export function Requests() {
  const { t } = useTranslation();
  const formats = useFormats();
  const [params] = useSearchParams();
  const { data: requests = [], hasNextPage } = useSubscribers(FIRST_FEW);
  const [opened, setOpened] = useState(null);
  const seeAll = hasNextPage && (
    <Button component={Link} to="?status=pending" variant="subtle" my={-10}>
      {t('subscriptions.request.seeAll')}
    </Button>
  );

  return (
    <>
      {requests.length > 0 && params.get('status') !== 'pending' && (
        <Card flush title={t('subscriptions.request.waiting')} aside={seeAll}>
          {requests.map((request) => (
            <Fragment key={request.id}>
              <Divider color="line" />
              <Group px="lg" py="md" wrap="nowrap" justify="space-between">
                <Subscriber subscription={request} note={formats.season(request)} />
                <Group wrap="nowrap" flex="none">
                  <Box visibleFrom="xs">
                    <ClashTag {...request} />
                  </Box>
                  <Button
                    variant="light"
                    aria-label={t('subscriptions.request.reviewOf', request)}
                    onClick={() => setOpened(request)}
                  >
                    {t('subscriptions.request.review')}
                  </Button>
                </Group>
              </Group>
            </Fragment>
          ))}
        </Card>
      )}
      {opened && <RequestDialog request={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

function ClashTag({ rivals, bookedDates }) {
  const { t } = useTranslation();
  if (rivals.length > 0) return <Tag tone="danger">{t('subscriptions.request.spotTaken')}</Tag>;
  if (bookedDates.length === 0) return null;
  return (
    <Tag tone="sun">{t('subscriptions.request.bookedDays', { count: bookedDates.length })}</Tag>
  );
}
