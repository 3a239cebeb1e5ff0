import type { operations, paths } from '../../../lib/api/schema.gen';
import type { Account, ProblemCode } from '../../../lib/api/types';
import type { FakeLogin } from './FakeApiData';

type Method = 'get' | 'post' | 'put' | 'delete';
type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;
type Operation = operations[keyof operations];

export interface RouteRequest<Body = unknown> {
  body: Body;
  /** The path's `{id}`. */
  id: string;
  query: URLSearchParams;
  /** Each throws a 401 when the token is missing or its login has ended. */
  getLogin(): FakeLogin;
  getAccount(role?: Account['role']): Account;
}

type Handler<Spec> = Spec extends Operation
  ? Spec['responses'] extends { 200: infer Success }
    ? (request: RouteRequest<JsonOf<Spec['requestBody']>>) => JsonOf<Success>
    : (request: RouteRequest<JsonOf<Spec['requestBody']>>) => void
  : never;

/** One handler for each operation of openapi.yaml, keyed like `post /sync`. */
export type Routes = {
  [
    Key in {
      [Path in keyof paths]: {
        [Verb in Method]: paths[Path][Verb] extends Operation ? `${Verb} ${Path}` : never;
      }[Method];
    }[keyof paths]
  ]: Key extends `${infer Verb extends Method} ${infer Path extends keyof paths}`
    ? Handler<paths[Path][Verb]>
    : never;
};

export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
  ) {
    super(`${status} ${code}`);
  }
}
