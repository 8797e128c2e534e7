import { gradeUpload } from './gradeUpload';
import { HttpError } from './HttpError';
import type { Routes } from './route';

export const HISTORY_PAGE_SIZE = 20;

export const attemptRoutes: Routes = {
  'POST /attempts': ({ database, getUser, body }) => {
    const user = getUser();
    let attempt = user.attempts.find(({ id }) => id === body.id);
    if (!attempt) {
      attempt = gradeUpload(database.content, body);
      user.addAttempt(attempt);
    }
    return { attempt, progress: user.getProgress() };
  },

  'GET /attempts': ({ getUser, query }) => {
    const allAttempts = getUser().attempts;
    const startIndex = query.since ?? 0;
    const attempts = allAttempts.slice(startIndex, startIndex + HISTORY_PAGE_SIZE);
    const cursor = startIndex + attempts.length;
    return { attempts, cursor, hasMore: cursor < allAttempts.length };
  },

  'GET /attempts/{id}/questions': ({ database, getUser, pathId }) => {
    const { attempts, explanations } = getUser();
    const attempt = attempts.find(({ id }) => id === pathId);
    if (!attempt) {
      throw new HttpError(404, 'not_found');
    }
    const questionIds = attempt.answers.map(answer => answer.questionId);
    return {
      questions: questionIds.map(id => database.content.getQuestion(id)),
      explanations: explanations.filter(({ questionId }) => questionIds.includes(questionId)),
    };
  },
};
