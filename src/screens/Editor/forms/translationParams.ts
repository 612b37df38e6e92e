import {getOtherLanguage, type Language} from '@halqa/contract';
import type {EditorItemParams} from '../../../navigation/types';
import {createId} from '../../../utils/createId';

export type TranslatableValues = {
  version: number;
  language: Language;
  translationOf: string | null;
};

/** Params that open the item's translation, or start one from a copy of its values. */
export function getTranslationParams(
  id: string,
  values: TranslatableValues,
): EditorItemParams {
  if (values.translationOf) {
    return {id: values.translationOf};
  }
  return {
    id: createId(),
    isNew: true,
    template: {
      ...values,
      version: 0,
      status: 'draft',
      language: getOtherLanguage(values.language),
      translationOf: id,
    },
  };
}
