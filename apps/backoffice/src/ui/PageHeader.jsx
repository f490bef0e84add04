import { Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../session';
import classes from './PageHeader.module.css';

export function usePageTitle(title) {
  const { t } = useTranslation();
  useDocumentTitle(t('common.pageTitle', { title }));
}

/** `children` are the page's actions. `above` is the establishment's name unless given. */
export function PageHeader({ title, above, children }) {
  const establishment = useWorkplace();
  usePageTitle(title);
  return (
    <Group justify="space-between" mb="lg">
      <div>
        <Text size="sm" c="mute">
          {above ?? establishment.name}
        </Text>
        <Title lts="-0.02em">{title}</Title>
      </div>
      <Group gap="sm" className={classes.actions} data-screen-only>
        {children}
      </Group>
    </Group>
  );
}
