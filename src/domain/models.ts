import type { components } from '../generated/api';

export type ApiSchemas = components['schemas'];

export type AiExplanation = ApiSchemas['AiExplanation'];
export type AiUsage = ApiSchemas['AiUsage'];
export type Attempt = ApiSchemas['Attempt'];
export type AttemptAnswer = ApiSchemas['AttemptAnswer'];
export type AttemptMode = Attempt['mode'];
export type Certification = ApiSchemas['Certification'];
export type Domain = ApiSchemas['Domain'];
export type Entitlement = ApiSchemas['Entitlement'];
export type Locale = Profile['locale'];
export type Mistake = ApiSchemas['Mistake'];
export type Passkey = ApiSchemas['Passkey'];
export type Profile = ApiSchemas['Profile'];
export type ProfileUpdate = ApiSchemas['ProfileUpdate'];
export type Progress = ApiSchemas['Progress'];
export type Question = ApiSchemas['Question'];
export type QuestionDelta = ApiSchemas['QuestionDelta'];
export type QuestionOption = ApiSchemas['QuestionOption'];
export type QuestionReport = ApiSchemas['QuestionReportCreate'];
export type RankId = Progress['rankId'];
export type Ranking = ApiSchemas['Ranking'];
export type RankingEntry = ApiSchemas['RankingEntry'];
