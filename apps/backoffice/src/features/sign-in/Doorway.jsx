import { LANGUAGES } from '@battigia/rules';
import { beachSceneSvg, logoSvg } from '@battigia/theme';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../../locales';
import { Drawing, Problem, usePageTitle } from '../../ui';
import classes from './Doorway.module.css';

const SCENE = beachSceneSvg('Battigia');

/** One step of signing in: a short form beside the picture. */
export function Doorway({ title, intro, form, submitLabel, footer, children }) {
  const { t, i18n } = useTranslation();
  usePageTitle(title);

  return (
    <div className={classes.doorway}>
      <header className={classes.welcome}>
        <div className={classes.words}>
          <Group gap="sm" fz="xl" fw={700}>
            <Drawing svg={logoSvg()} width={36} />
            {t('common.appName')}
          </Group>
          <p className={classes.headline}>{t('signIn.headline')}</p>
          <Text size="lg" c="seaSoft" lh={1.45} maw={460}>
            {t('signIn.promise')}
          </Text>
        </div>
        <Drawing svg={SCENE} className={classes.scene} />
      </header>
      <main className={classes.step}>
        <Stack component="form" gap="lg" w="100%" maw={380} m="auto" {...form.formProps}>
          <div>
            <Title>{title}</Title>
            <Text c="mute" mt="sm">
              {intro}
            </Text>
          </div>
          {children}
          <Problem error={form.problem} />
          <Button type="submit" variant="main" size="lg" loading={form.isSending}>
            {submitLabel}
          </Button>
          {footer}
        </Stack>
        <Group justify="center" mt="lg">
          {LANGUAGES.filter((lng) => lng !== i18n.language).map((lng) => (
            <Button key={lng} lang={lng} variant="subtle" onClick={() => chooseLanguage(lng)}>
              {t('frame.languageName', { lng })}
            </Button>
          ))}
        </Group>
      </main>
    </div>
  );
}
