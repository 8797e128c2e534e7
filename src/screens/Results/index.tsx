import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { SecondaryText } from '../../components/atoms/SecondaryText';
import { AdBanner } from '../../components/organisms/AdBanner';
import { DomainAccuracyCard } from '../../components/organisms/DomainAccuracyCard';
import { StorageNotice } from '../../components/organisms/StorageNotice';
import { Screen } from '../../components/templates/Screen';
import { FooterButton, ScreenFooter } from '../../components/templates/ScreenFooter';
import { ScreenList } from '../../components/templates/ScreenList';
import { calculateDomainAccuracies } from '../../domain/statistics';
import { useAttemptQuestions } from '../../hooks/useAttemptQuestions';
import { useAttempt } from '../../hooks/useAttempts';
import { useCertification } from '../../hooks/useCertification';
import type { RootScreenProps } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { type AnswerFilter, listAnswerIndexes } from './answerFilters';
import { AnswerRow } from './components/AnswerRow';
import { FilterChips } from './components/FilterChips';
import { RankUpDialog } from './components/RankUpDialog';
import { ResultNotices } from './components/ResultNotices';
import { ScoreHeader } from './components/ScoreHeader';

export function ResultsScreen({ route, navigation }: RootScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const { attemptId, reachedRankId } = route.params;
  const attempt = useAttempt(attemptId);
  const { domains, passMarkPct } = useCertification(attempt.certificationId);
  const { questionsById } = useAttemptQuestions(attempt);
  const [filter, setFilter] = useState<AnswerFilter>('all');

  const { answers } = attempt;
  const shownIndexes = listAnswerIndexes(answers, filter);
  const accuracies = calculateDomainAccuracies(domains, answers).filter(
    accuracy => accuracy.answerCount > 0,
  );

  const openReview = (answerIndex?: number): void => {
    const answerIndexes =
      shownIndexes.length > 0 ? shownIndexes : listAnswerIndexes(answers, 'all');
    navigation.navigate('QuestionReview', {
      attemptId,
      answerIndexes,
      answerIndex: answerIndex ?? answerIndexes[0],
    });
  };

  return (
    <>
      <View aria-hidden={reachedRankId !== undefined} style={layout.fill}>
        <Screen isBranded>
          <ScreenList
            hasFooter
            hero={<ScoreHeader attempt={attempt} />}
            header={
              <>
                <StorageNotice />
                <ResultNotices attempt={attempt} passMarkPct={passMarkPct} />
                <DomainAccuracyCard
                  title={t('results.byDomain')}
                  accuracies={accuracies}
                  passMarkPct={passMarkPct}
                />
                <AdBanner placement="results" />
                <FilterChips answers={answers} selectedFilter={filter} onChange={setFilter} />
                {filter !== 'all' && shownIndexes.length === 0 && (
                  <Card>
                    <SecondaryText variant="body" align="center">
                      {t(`results.emptyFilter.${filter}`)}
                    </SecondaryText>
                  </Card>
                )}
              </>
            }
            items={shownIndexes}
            initialRowCount={4}
            getKey={String}
            renderRow={index => (
              <AnswerRow
                index={index}
                answer={answers[index]}
                domains={domains}
                topic={questionsById.get(answers[index].questionId)?.topic}
                onPress={() => openReview(index)}
              />
            )}
          />
          <ScreenFooter>
            <Button
              label={t('common.done')}
              maxFontScale={COMPACT_FONT_SCALE}
              tone="neutral"
              onPress={() => navigation.goBack()}
            />
            <FooterButton
              label={t('results.reviewAnswers')}
              maxFontScale={COMPACT_FONT_SCALE}
              onPress={() => openReview()}
            />
          </ScreenFooter>
        </Screen>
      </View>
      {reachedRankId && (
        <RankUpDialog
          rankId={reachedRankId}
          onClose={() => navigation.setParams({ reachedRankId: undefined })}
        />
      )}
    </>
  );
}
