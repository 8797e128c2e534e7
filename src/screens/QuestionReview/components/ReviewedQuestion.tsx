import FlagIcon from 'lucide-react-native/icons/flag';
import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/atoms/Chip';
import { Notice } from '../../../components/molecules/Notice';
import { QuestionStem } from '../../../components/molecules/QuestionStem';
import { AnswerReview } from '../../../components/organisms/AnswerReview';
import { useCertification } from '../../../hooks/useCertification';
import { getDomainName } from '../../../i18n/domainNames';
import { layout } from '../../../theme/layout';
import type { AiExplanationInput } from '../hooks/useAiExplanation';
import { AiExplanationCard } from './AiExplanationCard';
import { ReportProblem } from './ReportProblem';

export function ReviewedQuestion(props: AiExplanationInput): ReactElement {
  const { question, answer } = props;
  const { t } = useTranslation();
  const domain = useCertification(question.certificationId).domains.find(
    ({ id }) => id === question.domainId,
  );
  return (
    <>
      <View style={layout.wrappingRow}>
        {domain && <Chip label={getDomainName(t, domain)} />}
        <Chip label={t(`difficulties.${question.difficulty}`)} />
        {answer.flagged && <Chip tone="warning" icon={FlagIcon} label={t('review.flagged')} />}
      </View>
      {question.version !== answer.questionVersion && (
        <Notice tone="neutral" icon={InfoIcon} message={t('review.updated')} />
      )}
      <QuestionStem stem={question.stem} />
      <AnswerReview question={question} answer={answer} />
      <AiExplanationCard {...props} />
      <ReportProblem question={question} />
    </>
  );
}
