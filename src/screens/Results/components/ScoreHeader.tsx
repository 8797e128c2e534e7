import XIcon from 'lucide-react-native/icons/x';
import ZapIcon from 'lucide-react-native/icons/zap';
import ZapOffIcon from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { BrandHeader } from '../../../components/atoms/BrandHeader';
import { Chip } from '../../../components/atoms/Chip';
import { Heading } from '../../../components/atoms/Heading';
import { IconButton } from '../../../components/atoms/IconButton';
import { ScoreRing } from '../../../components/molecules/ScoreRing';
import { countCorrectAnswers, getDurationSeconds } from '../../../domain/scoring';
import { useCertification } from '../../../hooks/useCertification';
import { useCountUp } from '../../../hooks/useCountUp';
import { formatDuration } from '../../../i18n/formatTime';
import { useRootNavigation } from '../../../navigation/routes';
import { isXpCredited } from '../../../services/account/selectors';
import type { StoredAttempt } from '../../../services/storage/accountRecords';
import { layout } from '../../../theme/layout';
import { DETAIL_FONT_SCALE } from '../../../theme/typography';

const MAX_RING_SIZE = 156;

export function ScoreHeader({ attempt }: { attempt: StoredAttempt }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { code, passMarkPct } = useCertification(attempt.certificationId);
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().width * 0.4);
  return (
    <BrandHeader>
      <View style={layout.row}>
        <IconButton
          icon={XIcon}
          tone="onBrand"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <View style={[layout.fill, layout.splitRow]}>
          <Heading color="onBrand">{t('results.title')}</Heading>
          <AppText
            variant="label"
            color="onBrandSecondary"
            maxFontSizeMultiplier={DETAIL_FONT_SCALE}
          >{`${t(`modes.${attempt.mode}`)} · ${code}`}</AppText>
        </View>
      </View>
      <View style={[layout.row, styles.summary]}>
        <ScoreRing
          scorePct={attempt.scorePct}
          passMarkPct={passMarkPct}
          size={ringSize}
          caption={t('results.correctOf', {
            correctCount: countCorrectAnswers(attempt.answers),
            length: attempt.length,
          })}
        />
        <View style={styles.verdict}>
          <Heading variant="title" color="onBrand" maxFontSizeMultiplier={1}>
            {t(attempt.passed ? 'results.passed' : 'results.notPassed')}
          </Heading>
          <AppText
            variant="label"
            color="onBrandSecondary"
            maxFontSizeMultiplier={DETAIL_FONT_SCALE}
          >
            {t('results.passMark', { passMarkPct })}
            {'\n'}
            {t('results.timeUsed', { duration: formatDuration(t, getDurationSeconds(attempt)) })}
          </AppText>
          <XpChip xp={attempt.xpEarned} isCredited={isXpCredited(attempt)} />
        </View>
      </View>
    </BrandHeader>
  );
}

function XpChip({ xp, isCredited }: { xp: number; isCredited: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      isLarge
      role="img"
      aria-label={t('format.xpGain', { xp })}
      tone={isCredited ? 'accent' : 'onBrand'}
      icon={isCredited ? ZapIcon : ZapOffIcon}
      label={t('format.xpGain', { xp: useCountUp(xp) })}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: 18 },
  verdict: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
