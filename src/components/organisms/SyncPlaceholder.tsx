import type { ReactElement } from 'react';

import { useAccount, useAccountState } from '../../context/AccountContext';
import { Skeleton } from '../atoms/Skeleton';
import { LoadFailure } from '../molecules/LoadFailure';

/** Replaces account data that the device lacks: a skeleton during a sync, then its failure. */
export function SyncPlaceholder({ skeletonHeights }: { skeletonHeights: number[] }): ReactElement {
  const account = useAccount();
  const hasFailed = useAccountState(state => state.syncState === 'failed');
  return hasFailed ? (
    <LoadFailure onRetry={account.syncAccount} />
  ) : (
    <Skeleton heights={skeletonHeights} />
  );
}
