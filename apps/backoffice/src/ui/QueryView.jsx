import { useRetryFailed } from '@battigia/app-kit';
import { illustrationSvg } from '@battigia/theme';
import { Button, Center, Loader, Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../locales';
import { Drawing } from './Drawing';

export function Loading() {
  const { t } = useTranslation();
  return (
    <Center mih={240}>
      <Loader role="progressbar" aria-label={t('common.loading')} />
    </Center>
  );
}

export function EmptyState({ illustration = 'search', title, body, action, order = 2 }) {
  return (
    <Stack align="center" gap="sm" p="xxl" ta="center">
      <Drawing svg={illustrationSvg(illustration)} width={180} height={135} />
      <Title order={order} size="h2">
        {title}
      </Title>
      <Text c="mute" maw={420} mb="sm">
        {body}
      </Text>
      {action}
    </Stack>
  );
}

function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <div role="alert">
      <EmptyState
        illustration={error.code === 'unreachable' ? 'offline' : 'failed'}
        title={t('common.failed')}
        body={errorText(error)}
        action={<Button onClick={() => onRetry()}>{t('common.retry')}</Button>}
      />
    </div>
  );
}

/** Draws `children(data)`, or else that the query is loading or has failed. `empty` stands for a list without items. */
export function QueryView({ query, empty, children }) {
  const retry = useRetryFailed();
  const { data, error, isFetching } = query;
  if (data === undefined) {
    return error && !isFetching ? <ErrorState error={error} onRetry={retry} /> : <Loading />;
  }
  return empty && (data.items ?? data).length === 0 ? empty : children(data);
}
