import {z} from 'zod';
import type {RouteTable} from '../http/route';
import {
  createPageSchema,
  createTextSchema,
  emptySchema,
  idParamsSchema,
  languageSchema,
} from '../http/schemas';
import {limits} from '../limits';
import {normalizeDigits, removeInvisibleCharacters} from '../text/normalize';

/** Makes a credential independent of the keyboard layout it was typed on. */
export function normalizeCredential(text: string): string {
  return normalizeDigits(
    removeInvisibleCharacters(text).normalize('NFKC'),
  ).trim();
}

function normalizeCode(text: string): string {
  return normalizeCredential(text).replace(/[\s-]/g, '');
}

export const emailSchema = z
  .string()
  .overwrite(text => normalizeCredential(text).toLowerCase())
  .pipe(
    createTextSchema({max: limits.emailLength}).refine(
      email =>
        email.length <= limits.emailLength && z.regexes.email.test(email),
      {params: {code: 'invalidEmail'}},
    ),
  );

export const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine(code => code.length === limits.codeDigits && /^\d+$/.test(code), {
    params: {code: 'invalidCode', limit: limits.codeDigits},
  });

function createPasswordSchema(min: number) {
  return z
    .string()
    .overwrite(normalizeCredential)
    .pipe(createTextSchema({min, max: limits.passwordMaxLength}));
}

export const newPasswordSchema = createPasswordSchema(limits.passwordMinLength);
export const displayNameSchema = createTextSchema({
  max: limits.displayNameLength,
});
export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: createPasswordSchema(1),
});

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(['member', 'editor']),
  displayName: z.string(),
  locale: languageSchema,
  notifyEvents: z.boolean(),
  notifyQuizzes: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({
  token: z.string(),
  /** Can end the session and do nothing else, so it may outlive the token on a phone. */
  revocationKey: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

// No display name: it would tell whether an added address had an account.
const editorSchema = userSchema.pick({id: true, email: true});
export type Editor = z.infer<typeof editorSchema>;

export const accountRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'anyone',
    body: z.object({email: emailSchema, locale: languageSchema.default('en')}),
    response: emptySchema,
    status: 202,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'anyone',
    body: z.object({
      email: emailSchema,
      code: codeSchema,
      displayName: displayNameSchema.optional(),
      password: newPasswordSchema.optional(),
      locale: languageSchema.optional(),
    }),
    response: sessionSchema,
  },
  signInWithPassword: {
    method: 'POST',
    path: '/auth/password',
    access: 'anyone',
    body: passwordSignInSchema,
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'member',
    query: z.object({scope: z.enum(['session', 'account']).default('session')}),
    response: emptySchema,
  },
  revokeSession: {
    method: 'POST',
    path: '/auth/revoke',
    access: 'anyone',
    body: z.object({revocationKey: z.base64url()}),
    response: emptySchema,
  },
  getMe: {method: 'GET', path: '/me', access: 'member', response: userSchema},
  updateMe: {
    method: 'PATCH',
    path: '/me',
    access: 'member',
    body: z
      .object({
        displayName: displayNameSchema,
        locale: languageSchema,
        notifyEvents: z.boolean(),
        notifyQuizzes: z.boolean(),
      })
      .partial(),
    response: userSchema,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    access: 'member',
    query: z.object({stories: z.enum(['keep', 'delete'])}),
    response: emptySchema,
  },
  listEditors: {
    method: 'GET',
    path: '/editor/editors',
    access: 'editor',
    response: createPageSchema(editorSchema),
  },
  addEditor: {
    method: 'POST',
    path: '/editor/editors',
    access: 'editor',
    body: z.object({email: emailSchema}),
    response: editorSchema,
    status: 201,
  },
  removeEditor: {
    method: 'DELETE',
    path: '/editor/editors/:id',
    access: 'editor',
    params: idParamsSchema,
    response: emptySchema,
  },
} as const satisfies RouteTable;
