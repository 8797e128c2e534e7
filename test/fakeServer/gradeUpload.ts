import type { ApiSchemas, Attempt } from '../../src/domain/models';
import {
  calculateScorePct,
  calculateXp,
  countCorrectAnswers,
  getRejectionReason,
  hasSelection,
  haveSameKeys,
} from '../../src/domain/scoring';
import { CERTIFICATIONS } from '../certifications';
import type { ContentStore } from './ContentStore';
import { HttpError } from './HttpError';

/** Rescores `upload` against the question versions that it names. */
export function gradeUpload(content: ContentStore, upload: ApiSchemas['AttemptUpload']): Attempt {
  const certification = CERTIFICATIONS.find(({ id }) => id === upload.certificationId);
  if (!certification) {
    throw new HttpError(422, 'unknown_certification');
  }
  const answers = upload.answers.map(answer => {
    const question = content.findVersion(answer.questionId, answer.questionVersion);
    if (question?.certificationId !== certification.id) {
      throw new HttpError(422, question ? 'certification_mismatch' : 'unknown_question');
    }
    const isCorrect = haveSameKeys(answer.selectedKeys, question.correctKeys);
    return { ...answer, domainId: question.domainId, isCorrect };
  });
  const { length } = answers;
  const correctCount = countCorrectAnswers(answers);
  const attemptedCount = answers.filter(hasSelection).length;
  const scorePct = calculateScorePct(correctCount, length);
  const passed = scorePct >= certification.passMarkPct;
  return {
    ...upload,
    answers,
    length,
    scorePct,
    passed,
    xpEarned: calculateXp({ ...upload, length, passed, correctCount, attemptedCount }),
    rejectionReason: getRejectionReason({ ...upload, length }),
  };
}
