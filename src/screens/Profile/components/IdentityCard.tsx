import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { HeroCard } from '../../../components/atoms/HeroCard';
import { RankBadge } from '../../../components/atoms/RankBadge';
import { useAccountState } from '../../../context/AccountContext';
import { useProgress } from '../../../hooks/useProgress';
import { layout } from '../../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { DisplayNameEditor } from './DisplayNameEditor';

export function IdentityCard(): ReactElement {
  const { displayName, email } = useAccountState(state => state.profile);
  const { rankId } = useProgress();
  return (
    <HeroCard>
      <RankBadge rankId={rankId} size={52} />
      <View style={layout.fill}>
        <AppText variant="heading" color="onBrand" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {displayName}
        </AppText>
        <AppText
          variant="label"
          color="onBrandSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {email}
        </AppText>
      </View>
      <DisplayNameEditor key={displayName} displayName={displayName} />
    </HeroCard>
  );
}
