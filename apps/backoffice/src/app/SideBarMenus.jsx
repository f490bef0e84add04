import { LANGUAGES } from '@battigia/rules';
import { Menu, Text, UnstyledButton } from '@mantine/core';
import { mdiAccountCircleOutline, mdiCheck, mdiLogout, mdiPlus, mdiSwapHorizontal } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { chooseLanguage } from '../locales';
import { useProfile, useSession, useUpdateProfile } from '../session';
import { usePost } from '../session/usePost';
import { Icon } from '../ui';
import classes from './SideBar.module.css';

const tickIf = (isChosen) =>
  isChosen && { 'aria-current': true, rightSection: <Icon path={mdiCheck} color="sea" /> };

function BarMenu({ icon, label, title, note, children }) {
  return (
    <Menu
      position="right-end"
      width={280}
      middlewares={{ flip: { fallbackPlacements: ['top-end', 'bottom-end'] } }}
    >
      <Menu.Target>
        <UnstyledButton className={classes.item} aria-label={`${label}: ${title} ${note}`}>
          <Icon path={icon} size={22} />
          <span className={classes.wideOnly}>
            <Text span display="block" truncate inherit c="white">
              {title}
            </Text>
            <Text span display="block" truncate size="xs">
              {note}
            </Text>
          </span>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown className={classes.dropdown}>{children}</Menu.Dropdown>
    </Menu>
  );
}

export function EstablishmentMenu() {
  const { t } = useTranslation();
  const { roles } = useProfile().data;
  const post = usePost();
  if (!post) return null;

  return (
    <BarMenu
      icon={mdiSwapHorizontal}
      label={t('frame.switch')}
      title={post.establishmentName}
      note={t(`common.roles.${post.role}`)}
    >
      {roles.map(({ establishmentId: id, establishmentName }) => (
        <Menu.Item key={id} component={Link} to={`/${id}`} {...tickIf(id === post.establishmentId)}>
          {establishmentName}
        </Menu.Item>
      ))}
      <Menu.Divider />
      <Menu.Item component={Link} to="/join" leftSection={<Icon path={mdiPlus} />}>
        {t('frame.addEstablishment')}
      </Menu.Item>
    </BarMenu>
  );
}

export function AccountMenu() {
  const { t, i18n } = useTranslation();
  const { signOut } = useSession();
  const { displayName, email } = useProfile().data;
  const updateProfile = useUpdateProfile();
  const navigate = useNavigate();

  // The account's language is the one that its e-mails are written in.
  function speak(language) {
    chooseLanguage(language);
    updateProfile.mutate({ language });
  }

  return (
    <BarMenu
      icon={mdiAccountCircleOutline}
      label={t('frame.account')}
      title={displayName}
      note={email}
    >
      <Menu.Label>{t('frame.language')}</Menu.Label>
      {LANGUAGES.map((lng) => (
        <Menu.Item
          key={lng}
          lang={lng}
          onClick={() => speak(lng)}
          {...tickIf(lng === i18n.language)}
        >
          {t('frame.languageName', { lng })}
        </Menu.Item>
      ))}
      <Menu.Divider />
      <Menu.Label>{email}</Menu.Label>
      <Menu.Item
        leftSection={<Icon path={mdiLogout} />}
        onClick={() => signOut().then(() => navigate('/'))}
      >
        {t('frame.signOut')}
      </Menu.Item>
    </BarMenu>
  );
}
