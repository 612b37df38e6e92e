import {createHmac, hkdfSync} from 'node:crypto';

/** One key for each purpose. Stored data depends on these labels. */
export function deriveKeys(secret: string) {
  const deriveKey = (label: string) =>
    Buffer.from(hkdfSync('sha256', secret, 'halqa', label, 32));
  return {
    storyAuthor: deriveKey('story-author'),
    storyReporter: deriveKey('story-reporter'),
    signIn: deriveKey('sign-in'),
    password: deriveKey('password'),
    fingerprint: deriveKey('fingerprint').toString('hex'),
  };
}
export type Keys = ReturnType<typeof deriveKeys>;

export function computeTag(key: Buffer, ...parts: (string | number)[]): string {
  return createHmac('sha256', key)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
