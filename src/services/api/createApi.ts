import {
  buildRoutePath,
  errorBodySchema,
  routes,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@halqa/contract';
import axios, {type AxiosRequestConfig} from 'axios';
import {parseJson} from '../../utils/parseJson';
import {startIdleTimeout} from './idleTimeout';
import {RequestError} from './RequestError';

const REQUEST_TIMEOUT_MS = 30_000;
const DOWNLOAD_TIMEOUT_MS = 180_000;
/** A lost signal raises no error, so an upload with no progress for this long fails. */
export const UPLOAD_IDLE_TIMEOUT_MS = 120_000;
const NOT_MODIFIED = 304;

type ApiOptions = {
  apiUrl: string;
  getToken(): string | null;
  onUnauthenticated(): void;
  onForbidden(): void;
  onReachability(isReachable: boolean): void;
};

type RequestParts = {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
};
type SendOptions = AxiosRequestConfig & {isGuest?: boolean};
type UploadOptions = {
  form: FormData;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
};

/** Error bodies are ASCII, so each byte is one character. */
function decodeJson(data: ArrayBuffer): unknown {
  const characters = Array.from(new Uint8Array(data), byte =>
    String.fromCharCode(byte),
  );
  return parseJson(characters.join(''));
}

/** Undefined unless data is the API's error body. A download's data is bytes. */
function parseApiError(data: unknown, isDownload: boolean) {
  const body = isDownload ? decodeJson(data as ArrayBuffer) : data;
  return errorBodySchema.safeParse(body).data?.error;
}

export function createApi({
  apiUrl,
  getToken,
  onUnauthenticated,
  onForbidden,
  onReachability,
}: ApiOptions) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function createOfflineError() {
    onReachability(false);
    return new RequestError('offline');
  }

  async function sendRequest(
    name: RouteName,
    input: unknown,
    {isGuest, ...config}: SendOptions = {},
  ) {
    const {params, query, body} = input as RequestParts;
    const {method, access} = routes[name];
    const token = isGuest ? null : getToken();
    const {status, headers, data} = await client
      .request({
        method,
        url: buildRoutePath(name, params),
        params: query,
        data: body,
        ...config,
        headers: {
          ...config.headers,
          ...(token && {Authorization: `Bearer ${token}`}),
        },
      })
      .catch(error => {
        throw axios.isCancel(error)
          ? new RequestError('cancelled')
          : createOfflineError();
      });

    // A proxy's error page or a Wi-Fi login page is not an API response.
    const isDownload = config.responseType === 'arraybuffer';
    const error = status < 300 ? undefined : parseApiError(data, isDownload);
    const hasExpectedBody = isDownload
      ? !String(headers['content-type']).includes('html')
      : typeof data === 'object';
    const isApiResponse =
      Boolean(error) ||
      status === NOT_MODIFIED ||
      (status < 300 && hasExpectedBody);
    if (!isApiResponse) {
      throw createOfflineError();
    }
    onReachability(true);

    if (token && token !== getToken() && access !== 'anyone') {
      // The session ended during the request, so the response is discarded.
      throw new RequestError('cancelled');
    }
    if (status === 401 && token) {
      onUnauthenticated();
    }
    if (error?.code === 'forbidden') {
      onForbidden();
    }
    if (status >= 300 && status !== NOT_MODIFIED) {
      throw new RequestError(error?.code ?? 'internal', {
        status,
        fields: error?.fields,
      });
    }
    return {status, data, etag: headers.etag as string | undefined};
  }

  return {
    request: <Name extends RouteName>(
      name: Name,
      input: RouteInput<Name>,
      options?: Pick<SendOptions, 'isGuest'>,
    ): Promise<RouteResponse<Name>> =>
      sendRequest(name, input, options).then(({data}) => data),

    /** Resolves to null when the server's response still has cachedEtag. */
    async requestIfChanged<Name extends RouteName>(
      name: Name,
      input: RouteInput<Name>,
      cachedEtag: string | undefined,
    ): Promise<(RouteResponse<Name> & {etag?: string}) | null> {
      const {status, data, etag} = await sendRequest(name, input, {
        headers: cachedEtag ? {'If-None-Match': cachedEtag} : {},
      });
      return status === NOT_MODIFIED ? null : {...data, ...(etag && {etag})};
    },

    async uploadFile<Name extends 'uploadImage' | 'uploadAlbumMedia'>(
      name: Name,
      input: RouteInput<Name>,
      {form, signal, onProgress}: UploadOptions,
    ): Promise<RouteResponse<Name>> {
      const idleTimeout = startIdleTimeout(UPLOAD_IDLE_TIMEOUT_MS, signal);
      try {
        const {data} = await sendRequest(name, input, {
          data: form,
          // React Native adds the boundary; without the header axios sends a form type.
          headers: {'Content-Type': 'multipart/form-data'},
          timeout: 0,
          signal: idleTimeout.signal,
          onUploadProgress(event) {
            idleTimeout.restartTimer();
            onProgress?.(event.progress ?? 0);
          },
        });
        return data;
      } catch (error) {
        throw idleTimeout.hasExpired() ? new RequestError('offline') : error;
      } finally {
        idleTimeout.stopTimer();
      }
    },

    async downloadFile(
      name: 'exportApplications',
      input: RouteInput<typeof name>,
    ) {
      const {data} = await sendRequest(name, input, {
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      return new Uint8Array(data);
    },
  };
}
export type Api = ReturnType<typeof createApi>;
