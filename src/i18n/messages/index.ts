import * as account from './account';
import * as albumEditor from './albumEditor';
import * as common from './common';
import * as editor from './editor';
import * as errors from './errors';
import * as eventEditor from './eventEditor';
import * as events from './events';
import * as gallery from './gallery';
import * as moderation from './moderation';
import * as pages from './pages';
import * as quizEditor from './quizEditor';
import * as quizzes from './quizzes';
import * as reading from './reading';
import * as stories from './stories';

export const en = {
  ...account.en,
  ...albumEditor.en,
  ...common.en,
  ...editor.en,
  ...errors.en,
  ...eventEditor.en,
  ...events.en,
  ...gallery.en,
  ...moderation.en,
  ...pages.en,
  ...quizEditor.en,
  ...quizzes.en,
  ...reading.en,
  ...stories.en,
};

export const ar = {
  ...account.ar,
  ...albumEditor.ar,
  ...common.ar,
  ...editor.ar,
  ...errors.ar,
  ...eventEditor.ar,
  ...events.ar,
  ...gallery.ar,
  ...moderation.ar,
  ...pages.ar,
  ...quizEditor.ar,
  ...quizzes.ar,
  ...reading.ar,
  ...stories.ar,
};
