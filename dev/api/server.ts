import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { ApiPath, Method, ResponseBody, Schemas } from '../../src/services/api';

/** Return one from a responder to refuse the request. */
export class Refusal {
  constructor(
    readonly code: Schemas['ErrorResponse']['code'],
    readonly details: object = {}
  ) {}
}

/** Answers each request with the next of `responses`. */
export function answerInTurn<Response>(...responses: Response[]): () => Response | undefined {
  return () => responses.shift();
}

export interface ReceivedRequest {
  route: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

type Responder<Body> = Body | Refusal | ((request: ReceivedRequest) => Body | Refusal);

type ResponsesOf<M extends Method> = {
  [P in ApiPath<M> as `${Uppercase<M>} ${P}`]?: Responder<ResponseBody<M, P>>;
};

/** Responses by route, such as `'GET /payments/{id}'`, typed by the OpenAPI file. */
export type CannedResponses = ResponsesOf<'get'> &
  ResponsesOf<'post'> &
  ResponsesOf<'put'> &
  ResponsesOf<'delete'>;

export interface CannedApi {
  url: string;
  responses: CannedResponses;
  requests: ReceivedRequest[];
  /** `lostResponse` records each request and then drops the connection. */
  failureMode: 'none' | 'serverError' | 'lostResponse';
  stop(): void;
}

function findRoute(routes: string[], methodAndPath: string): string {
  const matchesPattern = (route: string) =>
    new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`).test(methodAndPath);
  return routes.includes(methodAndPath)
    ? methodAndPath
    : (routes.find(matchesPattern) ?? methodAndPath);
}

function createReply(api: CannedApi, request: ReceivedRequest): [number, unknown] {
  if (api.failureMode === 'serverError') {
    return [500, { code: 'INTERNAL_ERROR', message: 'Failure mode', details: {} }];
  }
  const responders: Record<string, unknown> = api.responses;
  const responder =
    request.route in responders ? responders[request.route] : new Refusal('NOT_FOUND');
  const result: unknown = typeof responder === 'function' ? responder(request) : responder;
  return result instanceof Refusal
    ? [422, { ...result, message: 'Canned refusal' }]
    : [200, result];
}

/** A loopback server with canned responses and no business logic, for Jest screen tests. */
export async function startCannedApi(responses: CannedResponses): Promise<CannedApi> {
  const server = createServer(async (incoming, outgoing) => {
    const url = new URL(incoming.url ?? '/', 'http://localhost');
    const bodyText = await text(incoming).catch(() => '');
    const request = {
      route: findRoute(Object.keys(api.responses), `${incoming.method} ${url.pathname}`),
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body: bodyText.startsWith('{') ? JSON.parse(bodyText) : bodyText,
    };
    api.requests.push(request);
    if (api.failureMode === 'lostResponse') {
      outgoing.destroy();
      return;
    }
    const [status, body] = createReply(api, request);
    outgoing.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const api: CannedApi = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    responses,
    requests: [],
    failureMode: 'none',
    stop: () => server.close().closeAllConnections(),
  };
  return api;
}
