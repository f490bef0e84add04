import { ROLES } from '@battigia/rules';
import { ActionIcon, Flex, Group, NativeSelect, Text } from '@mantine/core';
import { mdiTrashCanOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useIsOnline, useProfile } from '../../session';
import { Badge, Card, ConfirmDialog, Icon, PagedTable, Tag, useToast } from '../../ui';
import { useStaff } from './useStaff';

/** A colleague's role changes at once, with Undo. */
function useChangeRole(setRole) {
  const { t } = useTranslation();
  const toast = useToast();
  return useMutation({
    mutationFn: ({ member, role }) => setRole(member, role),
    scope: { id: 'roles' },
    onError: (error) => toast.failed(error),
    onSuccess: (_, { member, role }) =>
      toast.done(t(`staff.now.${role ?? 'removed'}`, { email: member.email }), {
        onUndo: () => setRole(member, member.role).catch(toast.failed),
      }),
  });
}

export function StaffList() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const me = useProfile().data;
  const { query, setRole } = useStaff();
  const changing = useChangeRole(setRole);
  const [stepDown, setStepDown] = useState(null);

  const change = (member, role) =>
    (member.userId === me.id ? setStepDown : changing.mutate)({ member, role });
  const shownRole = (member) =>
    (changing.isPending && changing.variables.member === member && changing.variables.role) ||
    member.role;

  const columns = [
    {
      title: t('signIn.email'),
      cell: ({ userId, email }) => (
        <Group wrap="nowrap">
          <Flex visibleFrom="xs">
            <Badge>{email[0].toUpperCase()}</Badge>
          </Flex>
          <Text fw={600} style={{ overflowWrap: 'anywhere' }}>
            {email}
          </Text>
          {userId === me.id && <Tag tone="mute">{t('staff.you')}</Tag>}
        </Group>
      ),
    },
    {
      title: t('staff.role'),
      width: 195,
      cell: (member) => (
        <NativeSelect
          aria-label={t('staff.roleOf', { email: member.email })}
          data={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          value={shownRole(member)}
          disabled={!isOnline}
          onChange={(event) => change(member, event.target.value)}
        />
      ),
    },
    {
      title: t('common.actions'),
      hideTitle: true,
      align: 'right',
      width: 76,
      cell: (member) => (
        <ActionIcon
          color="danger"
          aria-label={t('staff.remove', { email: member.email })}
          disabled={!isOnline}
          onClick={() => change(member, null)}
        >
          <Icon path={mdiTrashCanOutline} />
        </ActionIcon>
      ),
    },
  ];

  return (
    <Card flush title={t('staff.people')} h="100%">
      <PagedTable
        query={query}
        label={t('staff.people')}
        columns={columns}
        keyOf={(member) => member.userId}
      />
      {stepDown && (
        <StepDownDialog {...stepDown} setRole={setRole} onClose={() => setStepDown(null)} />
      )}
    </Card>
  );
}

/** Only another owner could undo this, so it asks first. */
function StepDownDialog({ member, role, setRole, onClose }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const text = (key) => t(`staff.${role ? 'stepDown' : 'leave'}.${key}`);
  return (
    <ConfirmDialog
      danger
      title={text('title')}
      confirmLabel={text('confirm')}
      onConfirm={() => setRole(member, role).then(() => navigate('/'))}
      onClose={onClose}
    >
      {text('body')}
    </ConfirmDialog>
  );
}
