import type {FormField, RawAnswers} from '@halqa/contract';

function fitAnswer(
  field: FormField,
  answer: RawAnswers[string],
): RawAnswers[string] {
  const chosenIds = field.options
    .map(option => option.id)
    .filter(id => [answer].flat().includes(id));
  switch (field.type) {
    case 'multi':
      return chosenIds;
    case 'single':
      return chosenIds[0] ?? null;
    case 'yesNo':
      return typeof answer === 'boolean' ? answer : null;
    default:
      return typeof answer === 'string' ? answer : '';
  }
}

/** One value for each field, keeping what still applies from a draft of an earlier form. */
export function fitAnswers(
  fields: FormField[],
  answers: RawAnswers,
): RawAnswers {
  return Object.fromEntries(
    fields.map(field => [field.id, fitAnswer(field, answers[field.id])]),
  );
}
