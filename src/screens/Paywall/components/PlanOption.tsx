import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Chip } from '../../../components/atoms/Chip';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { SelectionMark } from '../../../components/atoms/SelectionMark';
import { SelectableCard } from '../../../components/molecules/SelectableCard';
import type { Product } from '../../../platform/billing';
import { layout } from '../../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';

interface PlanOptionProps {
  product: Product;
  detail: string;
  badge?: string;
  isSelected: boolean;
  onPress(): void;
}

export function PlanOption({
  product,
  detail,
  badge,
  isSelected,
  onPress,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectableCard isSelected={isSelected} onPress={onPress} style={layout.row}>
      <SelectionMark shape="radio" isSelected={isSelected} />
      <View style={layout.fill}>
        <View style={[layout.wrappingRow, styles.name]}>
          <AppText weight="semiBold">{t(`paywall.${product.period}.name`)}</AppText>
          {badge !== undefined && (
            <Chip tone="accent" label={badge} maxFontScale={COMPACT_FONT_SCALE} />
          )}
        </View>
        <SecondaryText>{detail}</SecondaryText>
      </View>
      <AppText variant="heading">{product.formattedPrice}</AppText>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({ name: { rowGap: 0 } });
