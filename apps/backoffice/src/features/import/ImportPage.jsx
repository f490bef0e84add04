import { ApiError } from '@battigia/api';
import { LIMITS } from '@battigia/rules';
import { Stack } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../ui';
import { BackToList } from '../subscriptions/BackToList';
import { ChooseFile } from './ChooseFile';
import { Preview } from './Preview';

/** A copy, so that what is imported is what was previewed, even if the file is saved again. */
async function takeCopy(file) {
  if (file.size > LIMITS.sheetBytes) throw new ApiError({ code: 'too_large' });
  return { id: randomId(), file: new File([await file.arrayBuffer()], file.name) };
}

export function ImportPage() {
  const { t } = useTranslation();
  const { data: upload, error, mutate, reset } = useMutation({ mutationFn: takeCopy });
  return (
    <>
      <PageHeader title={t('import.title')}>
        <BackToList />
      </PageHeader>
      <Stack gap="lg">
        {upload ? (
          <Preview key={upload.id} upload={upload} onFile={mutate} onDiscard={reset} />
        ) : (
          <ChooseFile error={error} onFile={mutate} />
        )}
      </Stack>
    </>
  );
}
