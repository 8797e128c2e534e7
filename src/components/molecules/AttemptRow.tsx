import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { formatPastDay } from '../../i18n/formatTime';
import { useRootNavigation } from '../../navigation/routes';
import { isXpCredited } from '../../services/account/selectors';
import type { StoredAttempt } from '../../services/storage/accountRecords';
import { useColors } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { tones } from '../../theme/tones';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../atoms/AppText';
import { ListRow } from './ListRow';

export const AttemptRow = memo(function AttemptRow({
  attempt,
}: {
  attempt: StoredAttempt;
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const navigation = useRootNavigation();
  const tone = tones[attempt.passed ? 'success' : 'danger'];
  const backgroundColor = useColors()[tone.background];
  const modeName = t(`modes.${attempt.mode}`);
  const details = [
    t(attempt.passed ? 'results.passed' : 'results.notPassed'),
    formatPastDay(t, attempt.submittedAt, clock.now()),
    attempt.syncStatus !== 'synced' && t(`history.${attempt.syncStatus}`),
  ];
  return (
    <ListRow
      title={attempt.mode === 'simulation' ? `${modeName} · ${attempt.length}` : modeName}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <View style={[layout.center, styles.score, { backgroundColor }]}>
          <AppText weight="bold" color={tone.foreground} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('format.percent', { value: attempt.scorePct })}
          </AppText>
        </View>
      }
      trailing={
        <AppText variant="label" weight="semiBold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('format.xpGain', { xp: isXpCredited(attempt) ? attempt.xpEarned : 0 })}
        </AppText>
      }
      onPress={() => navigation.navigate('Results', { attemptId: attempt.id })}
    />
  );
});

const styles = StyleSheet.create({
  score: { minWidth: 54, minHeight: 40, paddingHorizontal: spacing.xs, borderRadius: radii.tile },
});
