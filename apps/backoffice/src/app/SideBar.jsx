import { hasRole } from '@battigia/rules';
import { logoSvg } from '@battigia/theme';
import { Burger } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, useLocation } from 'react-router';
import { useProfile } from '../session';
import { usePost } from '../session/usePost';
import { Drawing, Icon } from '../ui';
import { ESTABLISHMENT_PAGES, OPERATOR_PAGES } from './pages';
import classes from './SideBar.module.css';
import { AccountMenu, EstablishmentMenu } from './SideBarMenus';

export function SideBar() {
  const { t } = useTranslation();
  const { isOperator } = useProfile().data;
  const post = usePost();
  // On a phone the bar folds away, and going anywhere folds it again.
  const location = useLocation();
  const [openedAt, setOpenedAt] = useState(null);
  const isOpen = openedAt === location;

  return (
    <header className={classes.bar} data-open={isOpen} data-screen-only>
      <div className={classes.content}>
        <div className={classes.brand}>
          <Drawing svg={logoSvg()} width={32} />
          <span className={classes.wideOnly}>{t('common.appName')}</span>
          <Burger
            className={classes.burger}
            color="white"
            size="sm"
            opened={isOpen}
            aria-label={t('frame.menu')}
            aria-expanded={isOpen}
            onClick={() => setOpenedAt(isOpen ? null : location)}
          />
        </div>
        {post && (
          <Links
            label={post.establishmentName}
            base={`/${post.establishmentId}`}
            pages={ESTABLISHMENT_PAGES.filter((page) => hasRole(post.role, page.role))}
          />
        )}
        {isOperator && <Links label={t('frame.operator')} base="" pages={OPERATOR_PAGES} />}
        <div className={classes.menus}>
          <EstablishmentMenu />
          <AccountMenu />
        </div>
      </div>
    </header>
  );
}

function Links({ label, base, pages }) {
  const { t } = useTranslation();
  return (
    <nav aria-label={label} className={classes.links}>
      {pages.map(({ path, icon, subPages }) => (
        <NavLink key={path} end={!subPages} to={`${base}/${path}`} className={classes.item}>
          <Icon path={icon} />
          {t(`nav.${path}`)}
        </NavLink>
      ))}
    </nav>
  );
}
