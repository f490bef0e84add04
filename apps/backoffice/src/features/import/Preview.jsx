import { Box, Button, Group, Text, Title } from '@mantine/core';
import { mdiCheck, mdiFileTableOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Badge, Card, Icon, Problem, QueryView, SendButton } from '../../ui';
import { ChooseFile } from './ChooseFile';
import { ColumnMatch } from './ColumnMatch';
import { Rows } from './Rows';
import { useImport } from './useImport';

const countOf = (rows, wanted) => rows.filter(({ status }) => status === wanted).length;

export function Preview({ upload, onFile, onDiscard }) {
  const { t } = useTranslation();
  const { choice, setChoice, preview, confirmation } = useImport(upload);

  if (confirmation.data) return <Outcome {...confirmation.data} onDiscard={onDiscard} />;
  if (preview.error?.isRefusal) return <ChooseFile error={preview.error} onFile={onFile} />;

  return (
    <QueryView query={preview}>
      {(sheet) => {
        const [count, problemCount] = ['new', 'problem'].map((status) =>
          countOf(sheet.rows, status),
        );
        return (
          <>
            <Summary
              icon={mdiFileTableOutline}
              title={upload.file.name}
              note={t('import.nothingSaved', { count: problemCount })}
              onDiscard={onDiscard}
            >
              <SendButton
                variant="main"
                disabled={count === 0}
                loading={confirmation.isPending || preview.isFetching}
                onClick={() => confirmation.mutate()}
              >
                {t('import.confirm', { count })}
              </SendButton>
            </Summary>
            <Problem error={confirmation.error} />
            <ColumnMatch preview={sheet} choice={choice} onChoice={setChoice} />
            {sheet.rows.length > 0 && <Rows {...sheet} />}
          </>
        );
      }}
    </QueryView>
  );
}

function Outcome({ imported, rows, problems, onDiscard }) {
  const { t } = useTranslation();
  const leftOut = rows.filter(({ status }) => status === 'problem');
  return (
    <>
      <Summary
        tone="ok"
        icon={mdiCheck}
        title={t('import.done.title', { count: imported })}
        note={t('import.done.note', { count: leftOut.length })}
        onDiscard={onDiscard}
      >
        <Button component={Link} to=".." relative="path">
          {t('import.done.seeThem')}
        </Button>
      </Summary>
      {leftOut.length > 0 && (
        <Rows title={t('import.done.leftOut')} rows={leftOut} problems={problems} />
      )}
    </>
  );
}

function Summary({ tone, icon, title, note, onDiscard, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Group>
        <Badge tone={tone}>
          <Icon path={icon} size={24} />
        </Badge>
        <Box flex="1 1 260px" role="status">
          <Title order={2} style={{ overflowWrap: 'anywhere' }}>
            {title}
          </Title>
          <Text size="sm" c="mute">
            {note}
          </Text>
        </Box>
        <Group gap="sm" ml="auto">
          <Button variant="subtle" onClick={onDiscard}>
            {t('import.anotherFile')}
          </Button>
          {children}
        </Group>
      </Group>
    </Card>
  );
}
