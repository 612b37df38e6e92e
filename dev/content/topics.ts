export type TopicKey =
  | 'network'
  | 'wellbeing'
  | 'health'
  | 'rights'
  | 'skills'
  | 'family'
  | 'school'
  | 'work';
