import { NO_CONTENT, found, pageOf, refusal } from './replies.js';

/** `role` is the account's at the beach, and the rest is its profile. */
export function addAccount(store, { role, ...details }) {
  const { id: establishmentId, name: establishmentName } = store.establishment;
  const id = store.newId('user');
  const profile = {
    id,
    email: `${id}@battigia.test`,
    phone: null,
    displayName: id,
    needsName: !details.displayName,
    language: 'en',
    notificationsEnabled: true,
    isOperator: false,
    roles: role ? [{ establishmentId, establishmentName, role }] : [],
    ...details,
  };
  const account = { token: store.newId('token'), profile, hasFavourite: false };
  store.accounts.push(account);
  return account;
}

export const requireStaff = ({ profile }, establishmentId) =>
  found(profile.roles.find((post) => post.establishmentId === establishmentId));

export const accountRoutes = (store) => ({
  'GET /auth/options': () => ({
    smsSignIn: false,
    appUrl: 'https://battigia.test/app',
    officeUrl: 'https://battigia.test/office',
  }),

  'POST /auth/code'({ body }) {
    store.signInCodes.set(body.email, store.newDigits());
    return NO_CONTENT;
  },

  'POST /auth/verify'({ body: { email, code } }) {
    if (!code || store.signInCodes.get(email) !== code) throw refusal(422, 'code_invalid');
    store.signInCodes.delete(email);
    const account =
      store.accounts.find(({ profile }) => profile.email === email) ?? addAccount(store, { email });
    return { token: account.token, profile: account.profile };
  },

  'GET /me': ({ account }) => account.profile,
  'PATCH /me': ({ account, body }) =>
    Object.assign(account.profile, body, body.displayName && { needsName: false }),

  'DELETE /me/session'({ account }) {
    account.token = store.newId('token');
    return NO_CONTENT;
  },

  'DELETE /me'({ account }) {
    store.accounts = store.accounts.filter((each) => each !== account);
    account.profile = { displayName: null };
    return NO_CONTENT;
  },

  'GET /notifications': () => pageOf([], { unread: 0 }),
});
