import { Box, Button, Grid, Group, Stack, Stepper, useMatches } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { useProfile } from '../../session';
import { Card, Notice, PageHeader, Problem, SendButton, UnsavedGuard } from '../../ui';
import { AddressFields, MapField, NameField, SeasonFields } from '../establishment/DetailsFields';
import { GridFields, PlanPreview, PriceFields } from './PlanSteps';
import { useJoinForms } from './useJoinForms';

const STEPS = ['details', 'grid', 'pricing'];

export function JoinPage() {
  const { t } = useTranslation();
  const { step, goBack, joinedId, ...forms } = useJoinForms();
  const isPhone = useMatches({ base: true, sm: false }, { getInitialValueInEffect: false });
  if (joinedId) return <Navigate replace to={`/${joinedId}/establishment`} />;

  const { details, grid, pricing } = forms;
  const name = STEPS[step];
  const form = forms[name];
  // On a tablet the map stays beside its fields, while the plan needs the whole width.
  const sm = form === details ? 6 : 12;

  return (
    <>
      <PageHeader above={t('join.above')} title={t('join.title')} />
      <Stepper
        active={step}
        allowNextStepsSelect={false}
        size="sm"
        iconSize={32}
        maw={640}
        mb="lg"
        styles={{ stepLabel: { font: 'var(--font-strong)' } }}
      >
        {STEPS.map((each) => (
          <Stepper.Step
            key={each}
            component="div"
            aria-current={each === name && 'step'}
            label={
              <Box component="span" visibleFrom={each === name ? undefined : 'xs'}>
                {t(`join.${each}.step`)}
              </Box>
            }
          />
        ))}
      </Stepper>
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, sm, md: 5, lg: 4.5 }}>
          <Card
            component="form"
            title={t(`join.${name}.title`)}
            note={t(`join.${name}.note`)}
            {...form.formProps}
          >
            <Stack gap="lg">
              {form === details && (
                <>
                  <NameField form={details} autoFocus />
                  <AddressFields form={details} />
                  {isPhone && <MapField form={details} h={280} />}
                  <SeasonFields form={details} />
                </>
              )}
              {form === grid && <GridFields form={grid} />}
              {form === pricing && <PriceFields form={pricing} rows={grid.values.rows} />}
              <Problem error={form.problem} />
              <Group gap="sm" wrap="nowrap">
                {step > 0 && (
                  <Button variant="outline" size="lg" disabled={form.isSending} onClick={goBack}>
                    {t('common.back')}
                  </Button>
                )}
                <SendButton
                  type="submit"
                  variant="main"
                  size="lg"
                  flex={1}
                  loading={pricing.isSending}
                >
                  {t(`join.${name}.submit`)}
                </SendButton>
              </Group>
            </Stack>
          </Card>
        </Grid.Col>
        <Grid.Col span={{ base: 12, sm, md: 7, lg: 7.5 }}>
          {form === details && !isPhone && (
            <Card p="sm" h="100%">
              <MapField form={details} h="100%" mih={380} />
            </Card>
          )}
          {form !== details && (
            <PlanPreview grid={grid.values} typedPrices={pricing.values.prices} />
          )}
        </Grid.Col>
      </Grid>
      {form === details && <WrongDoor />}
      <UnsavedGuard when={details.isDirty()} />
    </>
  );
}

/** For those who have come to work at an establishment that exists already. */
function WrongDoor() {
  const { t } = useTranslation();
  const { email, roles } = useProfile().data;
  const names = roles.map((role) => role.establishmentName);
  return (
    <Notice mt="lg">
      {roles.length > 0 ? t('join.another', { names }) : t('join.colleague', { email })}
    </Notice>
  );
}
