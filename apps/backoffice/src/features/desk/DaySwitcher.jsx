import { useDeskWords } from '@battigia/app-kit';
import { addDays } from '@battigia/rules';
import { ActionIcon, Button, Group, Popover } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../session';
import { DayPicker, Icon } from '../../ui';

export function DaySwitcher({ date, min, max, onChange }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { today } = useWorkplace();
  const [isPicking, setPicking] = useState(false);

  function pick(picked) {
    setPicking(false);
    onChange(picked);
  }

  const step = (days, label, icon, end) => (
    <ActionIcon
      color="ink"
      aria-label={label}
      disabled={date === end}
      onClick={() => onChange(addDays(date, days))}
    >
      <Icon path={icon} />
    </ActionIcon>
  );

  return (
    <Group
      gap={0}
      wrap="nowrap"
      bg="white"
      bdrs="md"
      style={{ outline: '1px solid var(--color-line)', outlineOffset: -1 }}
    >
      {step(-1, t('desk.previousDay'), mdiChevronLeft, min)}
      <Popover opened={isPicking} onChange={setPicking} trapFocus returnFocus>
        <Popover.Target>
          <Button
            variant="subtle"
            color="ink"
            px="xs"
            miw={104}
            flex="auto"
            onClick={() => setPicking(!isPicking)}
          >
            {words.shortDay(date)}
          </Button>
        </Popover.Target>
        <Popover.Dropdown>
          <DayPicker value={date} min={min} max={max} onChange={pick} />
          {date !== today && !min && (
            <Button variant="light" fullWidth mt="sm" onClick={() => pick(today)}>
              {t('manage.backToToday')}
            </Button>
          )}
        </Popover.Dropdown>
      </Popover>
      {step(1, t('desk.nextDay'), mdiChevronRight, max)}
    </Group>
  );
}
