import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Socket, SocketHandlers } from '../../../src/types/dependencies';
import type { ServerEvent } from '../../../src/types/events';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface FakeRequest<Body = unknown> {
  method: Method;
  path: string;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, unknown>;
  /** The parsed JSON, or the parts of a multipart form. */
  body: Body;
  token: string | undefined;
}

/** A reply with an explicit status. A handler that returns any other value replies 200. */
export class FakeReply {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

export function replyWithError(
  status: number,
  code: string,
  message: string,
  fieldErrors?: Record<string, string>,
): FakeReply {
  return new FakeReply(status, { code, message, fieldErrors });
}

interface Route {
  method: Method;
  pattern: RegExp;
  handle(request: FakeRequest): unknown;
}

function parseRequest({
  method = '',
  url = '',
  params = {},
  data,
  headers,
}: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: method.toUpperCase() as Method,
    path: url,
    params: {},
    query: params,
    body: data instanceof FormData ? Object.fromEntries(data) : data && JSON.parse(data),
    token: headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

/** An in-memory API for Jest. It returns the server's shapes, and holds no business rule. */
export class FakeApi {
  /** While false, requests fail without a response and sockets do not connect. */
  isReachable = true;
  clockOffsetMs = 0;
  readonly sockets = new Set<SocketHandlers>();
  private readonly requests: FakeRequest[] = [];
  private readonly routes: Route[] = [];

  /** Adds a route such as `/tasks/:id`. It takes precedence over those added before it. */
  on<Body>(method: Method, path: string, handle: (request: FakeRequest<Body>) => unknown): void {
    const pattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handle });
  }

  getRequests(method: Method, path: string): FakeRequest[] {
    return this.requests.filter((request) => request.method === method && request.path === path);
  }

  emit(event: ServerEvent | { topic: 'heartbeat' }): void {
    this.sockets.forEach((socket) => socket.onMessage(JSON.stringify(event)));
  }

  closeSockets(code: number): void {
    const sockets = [...this.sockets];
    this.sockets.clear();
    sockets.forEach((socket) => socket.onClose(code));
  }

  readonly openSocket = (_url: string, handlers: SocketHandlers): Socket => {
    let isClosed = false;
    void Promise.resolve().then(() => {
      if (isClosed) return;
      if (this.isReachable) handlers.onOpen();
      else handlers.onClose(1006);
    });
    return {
      send: () => {
        this.sockets.add(handlers);
        handlers.onMessage(JSON.stringify({ topic: 'resync' }));
      },
      close: () => {
        isClosed = true;
        this.sockets.delete(handlers);
      },
    };
  };

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, body, headers } = await this.handleRequest(parseRequest(config));
    const response = {
      status,
      statusText: '',
      data: JSON.stringify(body),
      headers: { ...headers, 'x-server-time': String(Date.now() + this.clockOffsetMs) },
      config,
    };
    if (status < 400) return response;
    throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  private async handleRequest(request: FakeRequest): Promise<FakeReply> {
    this.requests.push(request);
    const { method, path } = request;
    const route = this.routes.find((each) => each.method === method && each.pattern.test(path));
    if (!route) return replyWithError(404, 'not_found', `FakeApi has no route ${method} ${path}`);
    const result = await route.handle({
      ...request,
      params: { ...route.pattern.exec(path)?.groups },
    });
    return result instanceof FakeReply ? result : new FakeReply(200, result);
  }
}
