import { DEFAULT_TIME_ZONE, dateAt, fullAddress } from '@battigia/rules';
import { ActionIcon, Anchor, Button, Menu, Text } from '@mantine/core';
import { mdiBankOutline, mdiDotsHorizontal, mdiPauseCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Icon } from '../../ui';
import { NetworkStatusTag } from './NetworkStatusTag';

export function Member({ name, spots, seasonStart, seasonEnd, ...place }) {
  const { t } = useTranslation();
  const { dateRange } = useFormats();
  return (
    <>
      <Text fw={700}>{name}</Text>
      <Text size="sm" c="mute">
        {fullAddress(place)}
      </Text>
      <Text size="sm" c="mute">
        {t('network.size', { count: spots, range: dateRange(seasonStart, seasonEnd) })}
      </Text>
    </>
  );
}

export function Contacts({ ownerEmails, phone }) {
  return (
    <>
      {ownerEmails.map((email) => (
        <Anchor key={email} href={`mailto:${email}`} display="block" size="sm" py={3}>
          {email}
        </Anchor>
      ))}
      <Text size="sm" c="mute">
        {phone}
      </Text>
    </>
  );
}

export function Standing({ status, createdAt }) {
  const { t } = useTranslation();
  const { date } = useFormats();
  return (
    <>
      <NetworkStatusTag status={status} />
      <Text size="sm" c="mute" mt="xs">
        {t('network.joined', { date: date(dateAt(createdAt, DEFAULT_TIME_ZONE), 'dayMonthYear') })}
      </Text>
    </>
  );
}

export function Actions({ member: { name, status }, onApprove, onSuspend }) {
  const { t } = useTranslation();
  const approve = t(`network.approve.${status}.action`);
  if (status !== 'active') {
    return (
      <Button variant={status === 'waiting' ? 'filled' : 'default'} onClick={onApprove}>
        {approve}
      </Button>
    );
  }
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <ActionIcon variant="default" aria-label={t('network.manage', { name })}>
          <Icon path={mdiDotsHorizontal} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item leftSection={<Icon path={mdiBankOutline} />} onClick={onApprove}>
          {approve}
        </Menu.Item>
        <Menu.Item
          color="danger"
          leftSection={<Icon path={mdiPauseCircleOutline} />}
          onClick={onSuspend}
        >
          {t('network.suspend.action')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
