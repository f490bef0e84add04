import { hasRole } from '@battigia/rules';
import { Anchor, Group, SimpleGrid, Text, ThemeIcon } from '@mantine/core';
import { mdiCheck, mdiClockOutline, mdiExclamationThick } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormats } from '../../locales';
import { useWorkplace } from '../../session';
import { Card, Icon, Tag } from '../../ui';
import { useSettings } from '../establishment/useSettings';

const MARKS = {
  done: { color: 'ok', icon: mdiCheck },
  open: { color: 'sun', icon: mdiExclamationThick },
  waiting: { color: 'sea', icon: mdiClockOutline },
};
const APPROVAL = { active: 'done', waiting: 'waiting', suspended: 'open' };

const doneIf = (isDone) => (isDone ? 'done' : 'open');

const stepsOf = ({ spots, onlineSpots, seasonEnd, today, status }) => [
  { name: 'season', state: doneIf(seasonEnd >= today), page: 'establishment', role: 'owner' },
  { name: 'layout', state: doneIf(spots > 0), count: spots, page: 'layout', role: 'manager' },
  {
    name: 'online',
    state: doneIf(onlineSpots > 0),
    count: onlineSpots,
    page: 'layout',
    role: 'manager',
  },
  { name: 'approval', state: APPROVAL[status] },
];

/** What is left before selling online. It draws nothing once all is done, or for the staff role. */
export function SetUpChecklist() {
  const { t } = useTranslation();
  const { data: settings } = useSettings();
  const steps = settings ? stepsOf(settings) : [];
  const done = steps.filter(({ state }) => state === 'done').length;
  if (done === steps.length) return null;

  const title = t('join.checklist.title');
  return (
    <Card
      component="section"
      aria-label={title}
      title={title}
      note={t('join.checklist.note')}
      aside={<Tag>{t('join.checklist.progress', { done, all: steps.length })}</Tag>}
      mb="lg"
      data-screen-only
    >
      <SimpleGrid role="list" cols={{ base: 1, xs: 2, lg: 4 }} spacing="lg">
        {steps.map((step) => (
          <Step key={step.name} {...step} settings={settings} />
        ))}
      </SimpleGrid>
    </Card>
  );
}

function Step({ name, state, count, page, role: lowestRole, settings }) {
  const { t } = useTranslation();
  const { dateRange } = useFormats();
  const { id, role } = useWorkplace();
  const { color, icon } = MARKS[state];
  const range = dateRange(settings.seasonStart, settings.seasonEnd);
  const text = t(`join.checklist.${name}.${state}`, { count, range });
  const leadsOn = state === 'open' && page && hasRole(role, lowestRole);

  return (
    <Group role="listitem" wrap="nowrap" align="flex-start">
      <ThemeIcon
        role="img"
        aria-label={t(`join.checklist.marks.${state}`)}
        variant="light"
        color={color}
        radius="xl"
        size={36}
      >
        <Icon path={icon} />
      </ThemeIcon>
      <div>
        <Text fw={700}>{t(`join.checklist.${name}.title`)}</Text>
        {leadsOn ? (
          <Anchor
            component={Link}
            to={`/${id}/${page}`}
            display="block"
            py={13}
            my={-13}
            size="sm"
            fw={600}
            underline="always"
          >
            {text}
          </Anchor>
        ) : (
          <Text size="sm" c="mute">
            {text}
          </Text>
        )}
      </div>
    </Group>
  );
}
