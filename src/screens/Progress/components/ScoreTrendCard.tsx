import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/atoms/Card';
import { Heading } from '../../../components/atoms/Heading';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import type { Attempt } from '../../../domain/models';
import { layout } from '../../../theme/layout';
import { CHART_HEIGHT, TrendChart } from './TrendChart';

const MAX_POINT_COUNT = 10;

/** `attempts` are oldest first, and there is at least one. */
export function ScoreTrendCard({
  attempts,
  passMarkPct,
}: {
  attempts: Attempt[];
  passMarkPct: number;
}): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const scores = attempts.slice(-MAX_POINT_COUNT).map(attempt => attempt.scorePct);
  const scoreList = scores.map(value => t('format.percent', { value })).join(', ');
  return (
    <Card style={layout.tightStack}>
      <View style={layout.splitRow}>
        <Heading>{t('progress.trend')}</Heading>
        <SecondaryText>{t('progress.lastAttempts', { count: scores.length })}</SecondaryText>
      </View>
      <View
        accessible
        focusable
        role="img"
        aria-label={t('progress.trendSummary', { scoreList, passMarkPct })}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && <TrendChart scores={scores} passMarkPct={passMarkPct} width={width} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
