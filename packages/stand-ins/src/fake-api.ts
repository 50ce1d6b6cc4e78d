import { ApiError, type AnyRequest, type ApiAnswer, type ApiRequest } from '@direct-sales/api-client';
import type { ErrorBody, Route, RouteName } from '@direct-sales/contract';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { matchRoute } from './match-route';

type Answerer<Name extends RouteName> = ApiAnswer<Name> | ((request: ApiRequest<Name>) => ApiAnswer<Name>);

/** What each route answers: a value, or a function of the request, which may throw an ApiError. */
export type FakeAnswers = { [Name in RouteName]?: Answerer<Name> };

export interface FakeCall extends AnyRequest {
  name: RouteName;
  token?: string;
  idempotencyKey?: string;
}

interface Reply {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

const refusal = (status: number, body: ErrorBody): Reply => ({ status, data: JSON.stringify(body) });

function inputRefusal(route: Route, call: FakeCall): Reply | undefined {
  const issues = [route.query?.safeParse(call.query ?? {}), route.body?.safeParse(call.body)].flatMap(
    (result) => result?.error?.issues ?? [],
  );
  if (!issues[0]) return undefined;
  const fields = Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]));
  return refusal(422, { code: 'invalid', message: issues[0].message, fields });
}

function success(route: Route, answer: unknown): Reply {
  if (route.download) {
    const { name, bytes } = answer as { name: string; bytes: ArrayBuffer };
    return { status: 200, data: bytes, headers: { 'content-disposition': `attachment; filename="${name}"` } };
  }
  return route.response ? { status: 200, data: JSON.stringify(route.response.parse(answer)) } : { status: 204 };
}

/** The API without a server, as an axios adapter. Requests and answers are both held to the contract. */
export class FakeApi {
  /** Slow: each answer takes this long, or times out. */
  delayMs = 0;
  /** Offline: no request arrives. */
  offline = false;
  /** Requests arrive and take effect, but their answers are lost. */
  losingAnswers = false;
  /** Refusing: every route answers with this. */
  refusing: ApiError | null = null;

  /** Every request that arrived. */
  readonly calls: FakeCall[] = [];
  /** Routes that were called with no answer registered, and answers that break the contract. */
  readonly mistakes: string[] = [];

  constructor(private readonly answers: FakeAnswers = {}) {}

  answer(answers: FakeAnswers): void {
    Object.assign(this.answers, answers);
  }

  callsTo(name: RouteName): FakeCall[] {
    return this.calls.filter((call) => call.name === name);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const reply = config.url === '/health' ? { status: 200 } : this.reply(config);

    const { delayMs } = this;
    const timeout = config.timeout || Infinity;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeout)));
    if (delayMs >= timeout || this.losingAnswers) throw new AxiosError('Timed out', AxiosError.ETIMEDOUT, config);
    return { data: '', headers: {}, statusText: '', config, ...reply };
  };

  private reply({ method = '', url = '', params: query, data, headers }: InternalAxiosRequestConfig): Reply {
    const match = matchRoute(method, url);
    if (!match) return this.mistake(`${method} ${url} is not in the contract.`);
    const { name, route, params } = match;
    const call: FakeCall = {
      name,
      params,
      query,
      body: typeof data === 'string' ? JSON.parse(data) : data,
      token: headers.get('Authorization')?.toString().replace('Bearer ', ''),
      idempotencyKey: headers.get('Idempotency-Key')?.toString(),
    };
    this.calls.push(call);

    try {
      if (this.refusing) throw this.refusing;
      if (!(name in this.answers)) return this.mistake(`No answer is registered for ${name}.`);
      const answerer = this.answers[name] as unknown;
      return inputRefusal(route, call) ?? success(route, typeof answerer === 'function' ? answerer(call) : answerer);
    } catch (error) {
      if (!(error instanceof ApiError)) return this.mistake(`${name}: ${String(error)}`);
      const { status, code, message, fields, details } = error;
      return refusal(status ?? 503, { code, message, fields, details });
    }
  }

  private mistake(message: string): Reply {
    this.mistakes.push(message);
    return refusal(500, { code: 'standIn', message });
  }
}
