import type { ParseKeys } from 'i18next';

import { ApiError, ConnectionError } from '../services/api/ApiError';

const KEYS_BY_ERROR_CODE: Record<string, ParseKeys | undefined> = {
  invalid_code: 'errors.invalidCode',
  sign_in_expired: 'errors.signInExpired',
  invalid_passkey: 'errors.invalidPasskey',
  rate_limited: 'errors.rateLimited',
  ai_unavailable: 'errors.aiUnavailable',
  ai_failed: 'errors.aiFailed',
  premium_required: 'errors.premiumRequired',
};

/** Returns the translation key of the message that the user sees for `error`. */
export function getErrorKey(error: unknown): ParseKeys {
  if (error instanceof ConnectionError) {
    return 'errors.unreachable';
  }
  return (error instanceof ApiError && KEYS_BY_ERROR_CODE[error.code]) || 'errors.unexpected';
}
