import * as account from './account';
import * as common from './common';
import * as editor from './editor';
import * as editorTools from './editorTools';
import * as errors from './errors';
import * as events from './events';
import * as gallery from './gallery';
import * as moderation from './moderation';
import * as pages from './pages';
import * as quizzes from './quizzes';
import * as reading from './reading';
import * as stories from './stories';

export const en = {
  ...account.en,
  ...common.en,
  ...editor.en,
  ...editorTools.en,
  ...errors.en,
  ...events.en,
  ...gallery.en,
  ...moderation.en,
  ...pages.en,
  ...quizzes.en,
  ...reading.en,
  ...stories.en,
};

export const ar = {
  ...account.ar,
  ...common.ar,
  ...editor.ar,
  ...editorTools.ar,
  ...errors.ar,
  ...events.ar,
  ...gallery.ar,
  ...moderation.ar,
  ...pages.ar,
  ...quizzes.ar,
  ...reading.ar,
  ...stories.ar,
};
