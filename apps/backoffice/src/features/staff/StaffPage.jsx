import { ROLES } from '@battigia/rules';
import { Button, Grid, Stack, Text } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, PageHeader } from '../../ui';
import { ChangeLog } from './ChangeLog';
import { GrantDialog } from './GrantDialog';
import { StaffList } from './StaffList';

export function StaffPage() {
  const { t } = useTranslation();
  const [isGranting, setGranting] = useState(false);

  return (
    <>
      <PageHeader title={t('nav.staff')}>
        <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setGranting(true)}>
          {t('staff.add')}
        </Button>
      </PageHeader>
      <Grid gap="lg" mb="lg">
        <Grid.Col span={{ base: 12, lg: 7.5 }}>
          <StaffList />
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4.5 }}>
          <Card title={t('staff.rolesTitle')} h="100%">
            <Stack component="dl" m={0}>
              {ROLES.map((role) => (
                <div key={role}>
                  <Text component="dt" fw={700}>
                    {t(`common.roles.${role}`)}
                  </Text>
                  <Text component="dd" size="sm" c="mute">
                    {t(`staff.may.${role}`)}
                  </Text>
                </div>
              ))}
            </Stack>
          </Card>
        </Grid.Col>
      </Grid>
      <ChangeLog />
      {isGranting && <GrantDialog onClose={() => setGranting(false)} />}
    </>
  );
}
