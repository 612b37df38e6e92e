import {firstJob} from './articles/firstJob';
import {hardConversations} from './articles/hardConversations';
import {listening} from './articles/listening';
import {lowMood} from './articles/lowMood';
import {onlineBlackmail} from './articles/onlineBlackmail';
import {revision} from './articles/revision';
import {sayingNo} from './articles/sayingNo';
import {sleep} from './articles/sleep';
import type {SampleArticle} from './types';

/** Newest first. */
export const sampleArticles: SampleArticle[] = [
  sleep,
  sayingNo,
  firstJob,
  lowMood,
  onlineBlackmail,
  listening,
  revision,
  hardConversations,
];
