import { Progress } from '@mantine/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useLocation, useNavigation } from 'react-router';
import { useConnection, useIsOnline } from '../session';
import { OfflineNotice } from '../ui';
import classes from './Frame.module.css';
import { SideBar } from './SideBar';

export function Frame() {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const isPageOnItsWay = useNavigation().state === 'loading';
  const { feed } = useConnection();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    feed.start();
    return feed.stop;
  }, [feed, isOnline]);

  useEffect(() => {
    scrollTo(0, 0);
  }, [pathname]);

  return (
    <div className={classes.frame}>
      <a href="#page" className={classes.skip} data-screen-only>
        {t('frame.skip')}
      </a>
      <SideBar />
      {isPageOnItsWay && (
        <Progress
          animated
          value={100}
          size="sm"
          radius={0}
          color="sun"
          className={classes.progress}
          aria-label={t('common.loading')}
        />
      )}
      <main id="page" tabIndex={-1} className={classes.page}>
        <OfflineNotice />
        <Outlet />
      </main>
    </div>
  );
}
