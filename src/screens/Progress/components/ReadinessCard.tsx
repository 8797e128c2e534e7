import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Heading } from '../../../components/atoms/Heading';
import { HeroCard } from '../../../components/atoms/HeroCard';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { ScoreRing } from '../../../components/molecules/ScoreRing';
import type { Readiness } from '../../../domain/readiness';
import { getDomainName } from '../../../i18n/domainNames';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';

export function ReadinessCard({
  readiness,
  passMarkPct,
}: {
  readiness: Readiness;
  passMarkPct: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      {readiness.level !== 'unknown' && (
        <ScoreRing scorePct={readiness.estimatePct} passMarkPct={passMarkPct} size={100} />
      )}
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant="caption" color="onBrandSecondary">
          {t('readiness.title')}
        </AppText>
        <Heading color="onBrand">{t(`readiness.levels.${readiness.level}`)}</Heading>
        <AppText variant="label" color="onBrandSecondary">
          {describeReadiness(t, readiness)}
        </AppText>
        {readiness.level === 'unknown' && (
          <View style={styles.sampleBar}>
            <ProgressBar
              fraction={readiness.sampleSize / (readiness.sampleSize + readiness.missingCount)}
              color="accent"
              trackColor="onBrandSurface"
            />
          </View>
        )}
      </View>
    </HeroCard>
  );
}

function describeReadiness(t: TFunction, readiness: Readiness): string {
  if (readiness.level === 'unknown') {
    return t('readiness.missing', { count: readiness.missingCount });
  }
  const basis = t('readiness.basis', { sampleSize: readiness.sampleSize });
  return readiness.focusDomain
    ? `${basis} ${t('readiness.focus', { domain: getDomainName(t, readiness.focusDomain) })}`
    : basis;
}

const styles = StyleSheet.create({ sampleBar: { marginTop: spacing.sm } });
