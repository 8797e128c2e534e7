import CheckIcon from 'lucide-react-native/icons/check';
import MinusIcon from 'lucide-react-native/icons/minus';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttemptAnswer } from '../../domain/models';
import { hasSelection } from '../../domain/scoring';
import { Chip } from '../atoms/Chip';

export const VERDICT_APPEARANCES = {
  correct: { icon: CheckIcon, tone: 'success' },
  wrong: { icon: XIcon, tone: 'danger' },
  unanswered: { icon: MinusIcon, tone: 'warning' },
} as const;

export function getVerdict(answer: AttemptAnswer): keyof typeof VERDICT_APPEARANCES {
  if (!hasSelection(answer)) {
    return 'unanswered';
  }
  return answer.isCorrect ? 'correct' : 'wrong';
}

export function VerdictChip({ answer }: { answer: AttemptAnswer }): ReactElement {
  const { t } = useTranslation();
  const verdict = getVerdict(answer);
  return <Chip label={t(`verdicts.${verdict}`)} {...VERDICT_APPEARANCES[verdict]} />;
}
