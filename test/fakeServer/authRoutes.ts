import { getTimestamp } from '../clock';
import { HttpError } from './HttpError';
import type { Routes } from './route';

/** The contents of every sign-in e-mail. */
export const SIGN_IN_CODE = '481516';
export const LINK_TOKEN = 'link_token-1';

const PASSKEY_CHALLENGE = { challengeId: 'challenge', options: {} };

export const authRoutes: Routes = {
  'POST /auth/email/start': ({ database, body: { email, locale = 'en' } }) => {
    if (!/^\S+@\S+\.\S+$/.test(email)) {
      throw new HttpError(422, 'validation_error');
    }
    const requestToken = database.createId('request');
    database.signInRequests.set(requestToken, { email, locale });
    return { requestToken };
  },

  'POST /auth/email/verify': ({ database, body }) => {
    const request = database.signInRequests.get(body.requestToken);
    if (!request) {
      throw new HttpError(400, 'sign_in_expired');
    }
    if (body.code !== SIGN_IN_CODE && body.linkToken !== LINK_TOKEN) {
      throw new HttpError(400, 'invalid_code');
    }
    database.signInRequests.delete(body.requestToken);
    return database.createSession(
      database.listUsers().find(user => user.profile.email === request.email) ??
        database.createUser({ ...request, certificationId: null }),
    );
  },

  'POST /auth/signout': ({ database, sessionToken }) => {
    database.usersBySessionToken.delete(sessionToken);
  },

  'POST /auth/passkey/challenge': () => PASSKEY_CHALLENGE,

  'POST /auth/passkey/verify': ({ database, body }) => {
    const owner = database
      .listUsers()
      .find(user => user.passkeys.some(({ id }) => id === body.credential.id));
    if (!owner) {
      throw new HttpError(400, 'invalid_passkey');
    }
    return database.createSession(owner);
  },

  'GET /passkeys': ({ getUser }) => getUser().passkeys,

  'POST /passkeys/challenge': () => PASSKEY_CHALLENGE,

  'POST /passkeys': ({ getUser, body }) => {
    const passkey = { id: String(body.credential.id), createdAt: getTimestamp(), lastUsedAt: null };
    getUser().passkeys.push(passkey);
    return passkey;
  },

  'DELETE /passkeys/{id}': ({ getUser, pathId }) => {
    const user = getUser();
    user.passkeys = user.passkeys.filter(({ id }) => id !== pathId);
  },
};
