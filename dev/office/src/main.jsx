import { App } from '@battigia/backoffice/src/app/App';
import { stored } from '@battigia/backoffice/src/session/stored';
import { createRoot } from 'react-dom/client';
import { storeDeskLogins } from '../../front-ends/desk-logins';
import { MailBanner } from './MailBanner';

storeDeskLogins(stored.token);

createRoot(document.getElementById('root')).render(
  <App apiUrl={import.meta.env.API_URL}>
    <MailBanner deskUrl={import.meta.env.DESK_URL} />
  </App>,
);
