import { HttpError } from './HttpError';
import { buildRanking } from './ranking';
import type { Routes } from './route';

export const accountRoutes: Routes = {
  'GET /profile': ({ getUser }) => getUser().profile,

  'PATCH /profile': ({ getUser, body }) => {
    const user = getUser();
    user.profile = { ...user.profile, ...body };
    return user.profile;
  },

  'DELETE /account': ({ getUser }) => {
    getUser().isDeleted = true;
  },

  'GET /progress': ({ getUser }) => getUser().getProgress(),

  'GET /ranking/weekly': ({ database, getUser }) => buildRanking(database, getUser()),

  'GET /entitlement': ({ getUser }) => getUser().getEntitlement(),

  'POST /entitlement/verify': ({ getUser, body: { source, receipt } }) => {
    const user = getUser();
    const [prefix, , productId, expiresAt] = receipt.split('|');
    if (prefix !== 'fake') {
      throw new HttpError(400, 'invalid_receipt');
    }
    user.subscription = { productId, expiresAt, source };
    return user.getEntitlement();
  },
};
