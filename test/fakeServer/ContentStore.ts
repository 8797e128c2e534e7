import type { Question, QuestionDelta } from '../../src/domain/models';

/** The question bank, as an append-only list of versions whose length is the content revision. */
export class ContentStore {
  private readonly versions: Question[];

  constructor(questions: Question[]) {
    this.versions = [...questions];
  }

  findVersion(questionId: string, version: number): Question | undefined {
    return this.versions.find(
      question => question.id === questionId && question.version === version,
    );
  }

  getQuestion(questionId: string): Question {
    const question = this.versions.filter(({ id }) => id === questionId).at(-1);
    if (!question) {
      throw new Error(`Unknown questionId=${questionId}`);
    }
    return question;
  }

  editQuestion(questionId: string, changes: Partial<Question>): void {
    const question = this.getQuestion(questionId);
    this.versions.push({ ...question, ...changes, version: question.version + 1 });
  }

  getDelta(certificationId: string, isPremium: boolean, cursor?: string | null): QuestionDelta {
    const scope = `${certificationId}:${isPremium ? 'premium' : 'free'}:`;
    const sinceRevision = cursor?.startsWith(scope) ? Number(cursor.slice(scope.length)) : null;
    const changedIds = new Set(this.versions.slice(sinceRevision ?? 0).map(({ id }) => id));
    const changed = [...changedIds]
      .map(id => this.getQuestion(id))
      .filter(question => question.certificationId === certificationId);
    const questions = changed.filter(({ retired, isFree }) => !retired && (isPremium || isFree));
    const removed = changed.filter(question => !questions.includes(question));
    return {
      questions,
      removedIds: sinceRevision === null ? [] : removed.map(({ id }) => id),
      cursor: scope + this.versions.length,
      isSnapshot: sinceRevision === null,
    };
  }
}
