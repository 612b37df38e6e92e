import type {z} from 'zod';
import {emptySchema, idParamsSchema} from './schemas';

/** The four routes that every kind of editable item has. */
export function createEditorItemRoutes<
  Item extends z.ZodType,
  CreateBody extends z.ZodType,
  UpdateBody extends z.ZodType,
>(
  path: string,
  schemas: {item: Item; createBody: CreateBody; updateBody: UpdateBody},
) {
  const itemRoute = {
    path: `${path}/:id`,
    access: 'editor',
    params: idParamsSchema,
  } as const;
  return {
    get: {...itemRoute, method: 'GET', response: schemas.item},
    create: {
      method: 'POST',
      path,
      access: 'editor',
      body: schemas.createBody,
      response: schemas.item,
      status: 201,
    },
    update: {
      ...itemRoute,
      method: 'PUT',
      body: schemas.updateBody,
      response: schemas.item,
    },
    delete: {...itemRoute, method: 'DELETE', response: emptySchema},
  } as const;
}
