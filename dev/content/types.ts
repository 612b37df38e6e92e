import type {
  ContentNote,
  Language,
  RejectionReason,
  ReportReason,
} from '@halqa/contract';
import type {TopicKey} from './topics';

/** A post or an article, with a Markdown body in each language. */
export type SampleArticle = {topic: TopicKey; daysAgo: number} & Record<
  Language,
  {title: string; body: string}
>;

export type SampleStory = {
  topic: TopicKey;
  title?: string;
  body: string;
  daysAgo: number;
  /** The status before reports are applied; a third report hides the story. */
  outcome: 'approved' | 'pending' | 'rejected';
  rejectionReason?: RejectionReason;
  contentNote?: ContentNote;
  reports?: ReportReason[];
  isByTestMember?: boolean;
};

type SampleQuestion = {
  text: string;
  options: string[];
  correctIndex: number;
  explanation: string;
};

export type SampleQuiz = {
  title: string;
  description: string;
  questions: SampleQuestion[];
};
