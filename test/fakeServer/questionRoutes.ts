import { CERTIFICATIONS } from '../certifications';
import { HttpError } from './HttpError';
import type { Routes } from './route';

export const AI_EXPLANATION_TEXT = 'The model explains your choice.';

export const questionRoutes: Routes = {
  'GET /certifications': () => CERTIFICATIONS,

  'GET /questions': ({ database, getUser, query }) =>
    database.content.getDelta(query.cert, getUser().getEntitlement().isPremium, query.since),

  'POST /questions/{id}/reports': ({ database, pathId, body }) => {
    database.reports.push({ ...body, questionId: pathId });
  },

  'GET /ai/usage': ({ getUser }) => getUser().getAiUsage(),

  'POST /ai/explain': ({ database, getUser, body }) => {
    const user = getUser();
    const { count, limit } = user.getAiUsage();
    if (limit !== null && count >= limit) {
      throw new HttpError(429, 'ai_quota_exceeded');
    }
    const explanation = {
      questionId: body.questionId,
      questionVersion: database.content.getQuestion(body.questionId).version,
      selectedKeys: body.selectedKeys ?? [],
      locale: body.locale ?? user.profile.locale,
      text: AI_EXPLANATION_TEXT,
    };
    user.explanations.push(explanation);
    user.setAiCount(count + 1);
    return { explanation, usage: user.getAiUsage() };
  },
};
