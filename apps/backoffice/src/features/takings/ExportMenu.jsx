import { LANGUAGES } from '@battigia/rules';
import { Button, Menu } from '@mantine/core';
import { mdiChevronDown, mdiFileTableOutline, mdiTrayArrowDown } from '@mdi/js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useWorkplace } from '../../session';
import { Icon, useDownload } from '../../ui';

const EXPORTS = ['takings', 'credit'];

export function ExportMenu({ range }) {
  const { t, i18n } = useTranslation();
  const api = useApi();
  const { id } = useWorkplace();
  const download = useDownload();
  const ownLanguageFirst = [...new Set([i18n.language, ...LANGUAGES])];

  const save = (name, language) =>
    download.mutate({
      fileName: t(`takings.export.${name}.fileName`, range),
      fetchBlob: () => api.reports.export(id, name, { ...range, language }),
    });

  return (
    <Menu position="bottom-end" width={280}>
      <Menu.Target>
        <Button
          leftSection={<Icon path={mdiTrayArrowDown} />}
          rightSection={<Icon path={mdiChevronDown} />}
          loading={download.isPending}
        >
          {t('takings.export.open')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {EXPORTS.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <Menu.Divider />}
            <div role="group" aria-label={t(`takings.export.${name}.title`)}>
              <Menu.Label aria-hidden fz="sm" fw={600}>
                {t(`takings.export.${name}.title`)}
              </Menu.Label>
              {ownLanguageFirst.map((language) => (
                <Menu.Item
                  key={language}
                  leftSection={<Icon path={mdiFileTableOutline} color="sea" />}
                  onClick={() => save(name, language)}
                >
                  {t(`takings.export.for.${language}`)}
                </Menu.Item>
              ))}
            </div>
          </Fragment>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
