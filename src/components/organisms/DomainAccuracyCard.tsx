import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DomainAccuracy } from '../../domain/statistics';
import { getDomainName } from '../../i18n/domainNames';
import { layout } from '../../theme/layout';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Heading } from '../atoms/Heading';
import { ProgressBar } from '../atoms/ProgressBar';
import { SecondaryText } from '../atoms/SecondaryText';

interface DomainAccuracyCardProps {
  title: string;
  accuracies: DomainAccuracy[];
  passMarkPct: number;
}

export function DomainAccuracyCard({
  title,
  accuracies,
  passMarkPct,
}: DomainAccuracyCardProps): ReactElement {
  return (
    <Card>
      <Heading>{title}</Heading>
      {accuracies.map(accuracy => (
        <DomainBar key={accuracy.domain.id} accuracy={accuracy} passMarkPct={passMarkPct} />
      ))}
    </Card>
  );
}

function DomainBar({
  accuracy,
  passMarkPct,
}: {
  accuracy: DomainAccuracy;
  passMarkPct: number;
}): ReactElement {
  const { t } = useTranslation();
  const { domain, correctCount, answerCount, accuracyPct } = accuracy;
  const name = getDomainName(t, domain);
  const summary = t('results.domainSummary', {
    name,
    correctCount,
    answerCount,
    accuracyPct,
    passMarkPct,
  });
  return (
    <View accessible role="group" aria-label={summary} style={styles.bar}>
      <View style={layout.splitRow}>
        <AppText variant="label" weight="semiBold">
          {name}
        </AppText>
        {answerCount > 0 ? (
          <View style={layout.tightRow}>
            <SecondaryText>{`${correctCount}/${answerCount}`}</SecondaryText>
            <AppText variant="label" weight="bold">
              {t('format.percent', { value: accuracyPct })}
            </AppText>
          </View>
        ) : (
          <SecondaryText>{t('progress.noAnswers')}</SecondaryText>
        )}
      </View>
      <ProgressBar
        fraction={accuracyPct / 100}
        color={accuracyPct >= passMarkPct ? 'chart' : 'belowPassMark'}
        trackColor="surfaceMuted"
        markerPct={passMarkPct}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: 7, marginBottom: 2 } });
