import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { synchronizeClock } from '../clock';
import { checkServerHealth } from '../connectivity';
import { endSession, useSession, type SessionEndReason } from '../session';
import { ApiError } from './ApiError';
import type { ApiPath, Method, RequestOptions, ResponseBody, Schemas } from './types';

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MILLISECONDS });

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

type TransferOptions = Pick<AxiosRequestConfig, 'onUploadProgress' | 'timeout'>;

interface UntypedOptions extends TransferOptions {
  path?: Record<string, string | number>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
}

function readServerTime(response: AxiosResponse | undefined): void {
  const serverTime: unknown = response?.headers['x-server-time'];
  if (typeof serverTime === 'string') {
    synchronizeClock(serverTime);
  }
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<Schemas['ErrorResponse']> | null>(error)
    ? error.response
    : undefined;
  readServerTime(response);
  if (response?.data?.code) {
    return new ApiError(response.data.code, response.data.message ?? '', response.data.details);
  }
  return new ApiError('NO_ANSWER', String(error));
}

async function sendRequest(method: Method, template: string, options: UntypedOptions = {}) {
  const { path, query, header, body, ...transferOptions } = options;
  const { session } = useSession.getState();
  try {
    const response = await httpClient.request({
      method,
      url: template.replace(/{(\w+)}/g, (_, name: string) => encodeURIComponent(`${path?.[name]}`)),
      params: query,
      paramsSerializer: { indexes: null },
      headers: { ...header, ...(session && { Authorization: `Bearer ${session.accessToken}` }) },
      data: body,
      ...transferOptions,
    });
    readServerTime(response);
    return response.data;
  } catch (error) {
    const apiError = toApiError(error);
    if (apiError.code === 'NO_ANSWER') {
      void checkServerHealth();
    }
    const isSessionEnded = apiError.code === 'SESSION_ENDED' || apiError.code === 'UNAUTHENTICATED';
    if (isSessionEnded && session === useSession.getState().session) {
      await endSession((apiError.details.reason as SessionEndReason | undefined) ?? 'expired');
    }
    throw apiError;
  }
}

/** The options argument, which is optional only when the route requires nothing. */
type OptionsArgument<Options> = object extends Options ? [Options?] : [Options];

function createMethod<M extends Method>(method: M) {
  return <P extends ApiPath<M>>(
    path: P,
    ...[options]: OptionsArgument<RequestOptions<M, P> & TransferOptions>
  ): Promise<ResponseBody<M, P>> => sendRequest(method, path, options as UntypedOptions);
}

/** Paths, inputs and results are typed by the server's OpenAPI file. Rejects with an ApiError. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  delete: createMethod('delete'),
};
