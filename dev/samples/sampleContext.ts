import type {ApiClient} from '../apiClient';
import type {Backend} from '../backend';
import type {TopicKey} from '../content/topics';

export type SampleContext = {
  clock: Backend['clock'];
  editor: ApiClient;
  member: ApiClient;
  otherMembers: ApiClient[];
  getTopicId(key: TopicKey): string;
};
