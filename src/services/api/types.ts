import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];
export type Account = Schemas['AccountResponse'];
export type Quote = Schemas['QuoteResponse'];
export type Transaction = Schemas['TransactionResponse'];
export type TransactionDetails = Schemas['TransactionDetails'];

export type Method = 'get' | 'post' | 'put' | 'delete';

export type ApiPath<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;

type BodyOption<O> = O extends { requestBody: { content: { 'application/json': infer Body } } }
  ? { body: Body }
  : { body?: FormData };

/** The route's `path`, `query`, `header` and `body`. */
export type RequestOptions<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { parameters: infer Parameters }
    ? Parameters & BodyOption<Operation<M, P>>
    : never;

export type ResponseBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: { 200: { content: { 'application/json': infer Body } } } }
    ? Body
    : void;
