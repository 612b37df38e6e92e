import {arabicStories} from './stories/arabic';
import {englishStories} from './stories/english';
import type {SampleStory} from './types';

export const sampleStories: SampleStory[] = [
  ...englishStories,
  ...arabicStories,
];
