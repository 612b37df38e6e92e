import {z} from 'zod';
import {limits} from '../limits';
import {fieldErrorSchema} from './fieldErrors';

/** Every refusal: its HTTP status and the message for API clients. */
export const apiErrors = {
  invalidInput: [400, 'The request does not match the schema of this route.'],
  invalidCursor: [400, 'cursor is not a nextCursor of this list.'],
  wrongCode: [400, 'code is wrong, used or expired.'],
  wrongPassword: [400, 'email and password do not match.'],
  displayNameRequired: [400, 'displayName is required for a new account.'],
  damagedFile: [400, 'file is truncated or cannot be decoded.'],
  unauthenticated: [401, 'The bearer token is missing, invalid or expired.'],
  forbidden: [403, 'This route requires the editor role.'],
  notFound: [404, 'The resource does not exist.'],
  idTaken: [409, 'id is already in use.'],
  staleVersion: [409, 'version is not the current version of the item.'],
  lastEditor: [409, 'The last editor cannot be removed or deleted.'],
  topicInUse: [409, 'The topic is referenced by articles or stories.'],
  lastTopic: [409, 'The last topic cannot be deleted.'],
  translationExists: [
    409,
    'translationOf already has an item in this language.',
  ],
  storyDeleted: [409, 'The story with this id was deleted.'],
  storyLimit: [
    409,
    `A member can submit ${limits.storiesPerMember} stories in total.`,
  ],
  alreadyReported: [409, 'This member already reported the story.'],
  deadlinePassed: [409, 'applyDeadline has passed.'],
  eventNotPublished: [409, 'Only a published event can be cancelled.'],
  eventCancelled: [409, 'The event is cancelled.'],
  alreadyApplied: [409, 'This member has an active application for the event.'],
  applicationDeclined: [409, 'A declined member cannot apply again.'],
  notWithdrawable: [409, 'Only a submitted application can be withdrawn.'],
  applicationWithdrawn: [409, 'A withdrawn application cannot be decided.'],
  eventFull: [409, 'Accepted applications would exceed capacity.'],
  capacityBelowAccepted: [
    409,
    'capacity is below the number of accepted applications.',
  ],
  eventHasApplications: [
    409,
    'An event with applications must be cancelled or over first.',
  ],
  albumFull: [409, `An album holds ${limits.itemsPerAlbum} items at most.`],
  bodyTooLarge: [413, 'The JSON body exceeds 1 MB.'],
  photoTooLarge: [413, `The photo exceeds ${limits.photoMegabytes} MB.`],
  photoTooManyPixels: [
    413,
    `The photo exceeds ${limits.photoMegapixels} megapixels.`,
  ],
  videoTooLarge: [413, `The video exceeds ${limits.videoMegabytes} MB.`],
  unsupportedContentType: [415, 'Content-Type is not accepted by this route.'],
  unsupportedFile: [
    415,
    'file must be JPEG, PNG, WebP, HEIC, MP4, MOV or WebM.',
  ],
  unsupportedImage: [415, 'file must be JPEG, PNG, WebP or HEIC.'],
  ffmpegMissing: [415, 'Video uploads require ffmpeg on the server.'],
  rangeNotSatisfiable: [416, 'Range starts past the end of the file.'],
  tooManyRequests: [
    429,
    `An IP address can send ${limits.signInRequestsPerIp} sign-in requests in ${limits.signInRequestWindowMinutes} minutes.`,
  ],
  tooManyCodes: [
    429,
    `An address can request ${limits.codesPerHour} codes an hour.`,
  ],
  tooManyPasswords: [
    429,
    `An address allows ${limits.wrongPasswords} wrong passwords in ${limits.wrongPasswordWindowMinutes} minutes.`,
  ],
  dailyStoryLimit: [
    429,
    `A member can submit ${limits.storiesPerDay} stories a day.`,
  ],
  tooManyReports: [
    429,
    `A member can send ${limits.reportsPerHour} reports an hour.`,
  ],
  internal: [500, 'The server failed to handle the request.'],
  databaseUnavailable: [503, 'The database is unreachable.'],
  mailUnavailable: [503, 'The SMTP server did not accept the message.'],
  mediaStorageUnavailable: [507, 'MEDIA_DIR is full or not writable.'],
} as const;

export type ErrorCode = keyof typeof apiErrors;

// code is a plain string so that an older app can read a newer server's errors.
export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), fieldErrorSchema).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
