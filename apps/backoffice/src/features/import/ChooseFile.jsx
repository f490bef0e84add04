import { LIMITS, MEGABYTE } from '@battigia/rules';
import { Button, SimpleGrid, Text } from '@mantine/core';
import { mdiTrayArrowDown } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useApi, useWorkplace } from '../../session';
import { Card, FileDrop, Icon, Problem, Tag, useDownload } from '../../ui';

const SHEET_LIMITS = { megabytes: LIMITS.sheetBytes / MEGABYTE, rows: LIMITS.sheetRows };
const NEEDED = ['name', 'spot'];
const EXPLAINED = [...NEEDED, 'email', 'from', 'to', 'number', 'phone'];

export function ChooseFile({ error, onFile }) {
  const { t } = useTranslation();
  const api = useApi();
  const { id } = useWorkplace();
  const download = useDownload();
  const template = {
    fileName: t('import.template.fileName'),
    fetchBlob: () => api.subscribers.template(id),
  };

  return (
    <>
      <Card>
        <Problem error={error} values={{ ...SHEET_LIMITS, context: 'sheet' }} mb="lg" />
        <FileDrop
          style={{ display: 'grid', height: 200 }}
          label={t('import.choose')}
          hint={t('import.chooseHint', SHEET_LIMITS)}
          accept=".csv,.tsv,.txt,.xlsx"
          onFiles={([file]) => file && onFile(file)}
        />
      </Card>
      <Card
        title={t('import.guide.title')}
        note={t('import.guide.note')}
        aside={
          <Button
            variant="light"
            flex="none"
            leftSection={<Icon path={mdiTrayArrowDown} />}
            loading={download.isPending}
            onClick={() => download.mutate(template)}
          >
            {t('import.template.download')}
          </Button>
        }
      >
        <SimpleGrid component="dl" m={0} mt="xs" cols={{ base: 2, md: 4 }} spacing="lg">
          {EXPLAINED.map((field) => (
            <div key={field}>
              <Text component="dt" fw={700} lh="26px">
                {t(`subscriptions.fields.${field}`)}
                {NEEDED.includes(field) && <Tag ml="sm">{t('import.guide.needed')}</Tag>}
              </Text>
              <Text component="dd" size="sm" c="mute">
                {t(`import.guide.${field}`)}
              </Text>
            </div>
          ))}
        </SimpleGrid>
      </Card>
    </>
  );
}
