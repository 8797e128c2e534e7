import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { BrandTile } from '../../../components/atoms/BrandTile';
import { Chip } from '../../../components/atoms/Chip';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { SelectionMark } from '../../../components/atoms/SelectionMark';
import { SelectableCard } from '../../../components/molecules/SelectableCard';
import type { Certification } from '../../../domain/models';
import { getCertificationIcon } from '../../../theme/certificationIcons';
import { radii, spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';

interface CertificationCardProps {
  certification: Certification;
  isSelected: boolean;
  onPress(): void;
}

export function CertificationCard({
  certification,
  isSelected,
  onPress,
}: CertificationCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, code, name, questionCount, freeQuestionCount } = certification;
  return (
    <SelectableCard isSelected={isSelected} onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <BrandTile icon={getCertificationIcon(id)} size={56} />
        <SelectionMark shape="radio" isSelected={isSelected} />
      </View>
      <View style={styles.texts}>
        <SecondaryText variant="caption">
          {t(`certifications.${id}.level`, { code, defaultValue: code })}
        </SecondaryText>
        <AppText variant="heading">{name}</AppText>
        <SecondaryText>{t(`certifications.${id}.description`, { defaultValue: '' })}</SecondaryText>
      </View>
      <View style={layout.wrappingRow}>
        <Chip tone="accentSoft" label={t('common.questionCount', { count: questionCount })} />
        <SecondaryText>{t('picker.freeCount', { count: freeQuestionCount })}</SecondaryText>
      </View>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: 20, paddingVertical: 20, borderRadius: radii.hero },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  texts: { gap: 3 },
});
