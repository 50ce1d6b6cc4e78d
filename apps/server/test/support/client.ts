import { pathOf, routes } from '@direct-sales/contract';
import type { ErrorBody, RequestOf, ResponseOf, Route, RouteName, Routes } from '@direct-sales/contract';

export type Request<Name extends RouteName> = RequestOf<Routes[Name]> & { key?: string };
export type Refused = ErrorBody & { status: number };

/** Calls routes by name over HTTP, and checks every answer against the contract. */
export class Client {
  constructor(
    readonly server: { url: string },
    public token?: string,
  ) {}

  send<Name extends RouteName>(name: Name, request?: Request<Name>): Promise<Response> {
    const route: Route = routes[name];
    const { params, query = {}, body, key } = (request ?? {}) as Record<string, never>;
    const search = new URLSearchParams(Object.entries<string>(query).filter(([, value]) => value !== undefined));
    const headers = new Headers({
      'content-type': route.uploadBytes ? 'application/octet-stream' : 'application/json',
    });
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);
    if (key) headers.set('idempotency-key', key);
    return fetch(`${this.server.url}${pathOf(route, params)}?${search}`, {
      method: route.method,
      headers,
      body: route.uploadBytes ? body : JSON.stringify(body),
    });
  }

  async call<Name extends RouteName>(name: Name, request?: Request<Name>): Promise<ResponseOf<Routes[Name], Buffer>> {
    const route: Route = routes[name];
    const response = await this.send(name, request);
    if (response.status !== (route.response || route.download ? 200 : 204))
      throw new Error(`${name} answered ${response.status}: ${await response.text()}`);
    const answer = route.download
      ? Buffer.from(await response.arrayBuffer())
      : route.response?.parse(await response.json());
    return answer as never;
  }

  /** The refusal of a call that must not succeed. */
  async refused<Name extends RouteName>(name: Name, request?: Request<Name>): Promise<Refused> {
    const response = await this.send(name, request);
    if (response.ok) throw new Error(`${name} should have been refused, and answered ${await response.text()}`);
    return { status: response.status, ...((await response.json()) as ErrorBody) };
  }
}
