import {createHash} from 'node:crypto';
import type {OutgoingHttpHeaders} from 'node:http';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import type {FastifyReply, FastifyRequest} from 'fastify';

const compress = promisify(gzip);
const MIN_COMPRESSED_BYTES = 512;

export const SECURITY_HEADERS = {
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'",
};
export const PRIVATE_HEADERS = {
  ...SECURITY_HEADERS,
  'cache-control': 'no-store',
};

const REVALIDATION_HEADERS = {
  'cache-control': 'no-cache',
  vary: 'accept-encoding',
};
// "gzip;q=0" refuses gzip.
const ACCEPTS_GZIP = /gzip(?!\s*;\s*q=0(?!\.0*[1-9]))/i;

type Representation = {headers: OutgoingHttpHeaders; body: Buffer};

/** A response with nothing left to compute, so that it can be sent many times. */
export type EncodedResponse = {
  status: number;
  etag: string | undefined;
  plain: Representation;
  compressed: Representation;
};

export async function encodeResponse(
  value: unknown,
  {status, isPublic}: {status: number; isPublic: boolean},
): Promise<EncodedResponse> {
  const json = Buffer.from(JSON.stringify(value));
  const etag = isPublic
    ? `W/"${createHash('sha1').update(json).digest('base64url')}"`
    : undefined;
  const createRepresentation = (
    body: Buffer,
    headers?: OutgoingHttpHeaders,
  ) => ({
    body,
    headers: {
      ...PRIVATE_HEADERS,
      ...(isPublic && {...REVALIDATION_HEADERS, etag}),
      'content-type': 'application/json; charset=utf-8',
      'content-length': body.length,
      ...headers,
    },
  });
  const plain = createRepresentation(json);
  const compressed =
    json.length < MIN_COMPRESSED_BYTES
      ? plain
      : createRepresentation(await compress(json), {
          'content-encoding': 'gzip',
        });
  return {status, etag, plain, compressed};
}

export function sendEncodedResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  response: EncodedResponse,
) {
  const {status, etag, plain, compressed} = response;
  const requestHeaders = request.raw.headers;
  reply.hijack();
  if (etag && requestHeaders['if-none-match']?.includes(etag)) {
    reply.raw.writeHead(304, {...REVALIDATION_HEADERS, etag}).end();
    return;
  }
  const {headers, body} = ACCEPTS_GZIP.test(
    requestHeaders['accept-encoding'] ?? '',
  )
    ? compressed
    : plain;
  reply.raw.writeHead(status, headers).end(body);
}
