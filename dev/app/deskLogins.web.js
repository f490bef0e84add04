import { tokenStore } from '@battigia/mobile/src/platform/tokenStore';
import { storeDeskLogins } from '../front-ends/desk-logins';

export const acceptDeskLogins = () => storeDeskLogins(tokenStore);
