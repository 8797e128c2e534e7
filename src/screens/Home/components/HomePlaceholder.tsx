import type { ReactElement } from 'react';

import { BrandHeader } from '../../../components/atoms/BrandHeader';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { SyncPlaceholder } from '../../../components/organisms/SyncPlaceholder';
import { Screen } from '../../../components/templates/Screen';
import { ScreenContent } from '../../../components/templates/ScreenContent';
import { useAccountState } from '../../../context/AccountContext';

/** Home until the account's first synchronization on this device has finished. */
export function HomePlaceholder(): ReactElement {
  const hasFailed = useAccountState(state => state.syncState === 'failed');
  const hero = !hasFailed && (
    <BrandHeader>
      <Skeleton heights={[42, 72]} color="onBrandSurface" />
    </BrandHeader>
  );
  return (
    <Screen isBranded={!hasFailed}>
      <ScreenContent hero={hero}>
        <SyncPlaceholder skeletonHeights={[80, 134, 200]} />
      </ScreenContent>
    </Screen>
  );
}
