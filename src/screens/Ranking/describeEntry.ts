import type { TFunction } from 'i18next';

import type { RankingEntry } from '../../domain/models';

/** Returns a ranking row as one phrase, for screen readers. */
export function describeEntry(
  t: TFunction,
  { position, displayName, rankId, xp }: RankingEntry,
): string {
  const positionText =
    position === null ? t('ranking.unranked') : t('ranking.position', { position });
  return [positionText, displayName, t(`ranks.${rankId}`), t('format.xp', { xp })].join(', ');
}
