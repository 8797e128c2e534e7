import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Chip } from '../../../components/atoms/Chip';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { SelectableCard } from '../../../components/molecules/SelectableCard';
import { useScreenSize } from '../../../hooks/useScreenSize';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';

interface LengthOptionProps {
  length: number;
  timeLimitSeconds: number | null;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
}

export function LengthOption({
  length,
  timeLimitSeconds,
  isSelected,
  isLocked,
  onPress,
}: LengthOptionProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const duration =
    timeLimitSeconds === null
      ? t('setup.untimed')
      : t('format.minutes', { minutes: timeLimitSeconds / 60 });
  const detail = isLocked ? t('common.premium') : duration;
  return (
    <SelectableCard
      aria-label={`${t('common.questionCount', { count: length })}, ${detail}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <AppText variant="hero">{length}</AppText>
      <SecondaryText maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.unit}>
        {t('setup.questions')}
      </SecondaryText>
      <Chip
        label={detail}
        tone={isLocked ? 'warning' : 'neutral'}
        icon={isLocked && !isNarrow ? LockIcon : undefined}
        maxFontScale={1}
      />
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: 18 },
  unit: { marginTop: 2, marginBottom: 10 },
});
