import type { TFunction } from 'i18next';

import type { Domain } from '../domain/models';

/** Falls back to the server's English name for a domain that this release does not know. */
export function getDomainName(
  t: TFunction,
  domain: Domain,
  form: 'full' | 'short' = 'short',
): string {
  return t(`domains.${domain.id}.${form}`, { defaultValue: domain.name });
}
