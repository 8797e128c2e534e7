import { type ReactElement, useCallback, useState } from 'react';

import { Screen } from '../../components/templates/Screen';
import { useAccountState } from '../../context/AccountContext';
import { listIncompleteIndexes } from '../../domain/activeAttempt';
import { useFinishAttempt } from '../../hooks/useFinishAttempt';
import { QuestionPane } from './components/QuestionPane';
import { RunnerFooter } from './components/RunnerFooter';
import { RunnerHeader } from './components/RunnerHeader';
import { type RunnerDialog, RunnerSheet } from './components/RunnerSheet';
import { useAutomaticPause } from './hooks/useAutomaticPause';
import { useBackInterception } from './hooks/useBackInterception';

export function ExamRunnerScreen(): ReactElement {
  const attempt = useAccountState(state => state.activeAttempt);
  const questions = useAccountState(state => state.activeQuestions);
  const finishAttempt = useFinishAttempt();
  const [dialog, setDialog] = useState<RunnerDialog | null>(null);
  const confirmLeaving = useCallback(() => setDialog('leave'), []);
  const openGrid = useCallback(() => setDialog('grid'), []);
  const isComplete = listIncompleteIndexes(attempt?.answers ?? [], questions).length === 0;
  const requestSubmit = useCallback(
    () => (isComplete ? finishAttempt() : setDialog('submit')),
    [isComplete, finishAttempt],
  );
  useAutomaticPause();
  useBackInterception(confirmLeaving);

  if (!attempt) {
    // The attempt was submitted or discarded, and this screen is being removed.
    return <Screen isBranded />;
  }

  const { currentIndex, answers, mode } = attempt;
  return (
    <Screen isBranded>
      <RunnerHeader attempt={attempt} onClose={confirmLeaving} />
      <QuestionPane
        key={currentIndex}
        question={questions[currentIndex]}
        answer={answers[currentIndex]}
        canCheck={mode !== 'simulation'}
      />
      <RunnerFooter
        currentIndex={currentIndex}
        length={answers.length}
        onOpenGrid={openGrid}
        onSubmit={requestSubmit}
      />
      {dialog && (
        <RunnerSheet
          dialog={dialog}
          attempt={attempt}
          onSubmit={requestSubmit}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
