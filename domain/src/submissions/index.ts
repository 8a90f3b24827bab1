export {
  type AnswerFailure,
  type AnswerIssue,
  isAnswered,
  RATING_VALUES,
  selectAnsweredPhotos,
  validateAnswers,
} from './answers';
export * from './contentRules';
export * from './contracts';
export * from './decimal';
export * from './draftAnswers';
export * from './jpeg';
export * from './locationProof';
export * from './progress';
export * from './submissionRules';
export * from './uploadRules';
export * from './visibility';
