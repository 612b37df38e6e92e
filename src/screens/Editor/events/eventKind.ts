import {
  eventInputSchema,
  hasOptions,
  selectTextLanguage,
  type EditorEvent,
  type EventInput,
  type EventTimeName,
  type LocalizedText,
} from '@halqa/contract';
import {z} from 'zod';
import type {EditorKind, EditorValues} from '../forms/editorKind';
import type {LanguageChoice} from '../forms/LocalizedField';

export type EventValues = EditorValues &
  Pick<
    EditorEvent,
    | 'title'
    | 'description'
    | 'location'
    | 'coverUrl'
    | 'timeZone'
    | 'status'
    | 'fields'
    | EventTimeName
  > & {
    capacity: string;
    languageChoice: LanguageChoice;
  };

/** Drops what the form is not showing: the other language, and unused options. */
export function removeHiddenValues(values: EventValues): EventValues {
  const {languageChoice} = values;
  const keepChosen = (text: LocalizedText) =>
    languageChoice === 'both' ? text : {[languageChoice]: text[languageChoice]};
  return {
    ...values,
    title: keepChosen(values.title),
    description: keepChosen(values.description),
    location: keepChosen(values.location),
    fields: values.fields.map(field => ({
      ...field,
      label: keepChosen(field.label),
      options: hasOptions(field.type)
        ? field.options.map(option => ({
            ...option,
            label: keepChosen(option.label),
          }))
        : [],
    })),
  };
}

function detectLanguageChoice({
  title,
  description,
  location,
  fields,
}: EditorEvent): LanguageChoice {
  const labels = fields
    .flatMap(field => [field, ...field.options])
    .map(item => item.label);
  const mergedText: LocalizedText = Object.assign(
    {},
    title,
    description,
    location,
    ...labels,
  );
  return mergedText.ar && mergedText.en
    ? 'both'
    : selectTextLanguage(mergedText, 'ar');
}

export const eventKind: EditorKind<EventValues, EventInput> = {
  draftPrefix: 'event:',
  schema: z.preprocess(removeHiddenValues, eventInputSchema),
  createValues: ({language, timeZone}) => ({
    version: 0,
    languageChoice: language,
    title: {},
    description: {},
    location: {},
    coverUrl: null,
    timeZone,
    startsAt: '',
    endsAt: '',
    applyDeadline: '',
    capacity: '',
    status: 'draft',
    fields: [],
  }),
  async loadValues(api, id) {
    const event = await api.request('getEditorEvent', {params: {id}});
    return {
      ...event,
      capacity: String(event.capacity ?? ''),
      languageChoice: detectLanguageChoice(event),
    };
  },
  createItem: (api, body) => api.request('createEvent', {body}),
  updateItem: (api, id, body) =>
    api.request('updateEvent', {params: {id}, body}),
  deleteItem: (api, id) => api.request('deleteEvent', {params: {id}}),
};
