import {isSameText, type EditorFormField} from '@halqa/contract';

/** A reworded field is another question; a newly translated one is not. */
export function isSameQuestion(
  first: EditorFormField,
  second: EditorFormField,
): boolean {
  return first.id === second.id && isSameText(first.label, second.label);
}

/** The current form's questions, then those that only earlier forms asked. */
export function collectQuestions(
  formsNewestFirst: EditorFormField[][],
): EditorFormField[] {
  const questions: EditorFormField[] = [];
  for (const field of formsNewestFirst.flat()) {
    if (!questions.some(question => isSameQuestion(question, field))) {
      questions.push(field);
    }
  }
  return questions;
}
