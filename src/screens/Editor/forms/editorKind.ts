import type {Language} from '@halqa/contract';
import type {z} from 'zod';
import type {Api} from '../../../services/api/createApi';

export type EditorValues = {
  /** The version that the editor read, or 0 for an item that the server lacks. */
  version: number;
  status?: string;
  wasCreateTried?: boolean;
};

/** How one kind of item is loaded into a form and saved from it. */
export type EditorKind<Values extends EditorValues, Input> = {
  draftPrefix: string;
  schema: z.ZodType<Input>;
  createValues(defaults: {language: Language; timeZone: string}): Values;
  loadValues(api: Api, id: string): Promise<Values>;
  createItem?(api: Api, body: Input & {id: string}): Promise<unknown>;
  updateItem(
    api: Api,
    id: string,
    body: Input & {version: number},
  ): Promise<unknown>;
  deleteItem?(api: Api, id: string): Promise<unknown>;
};
