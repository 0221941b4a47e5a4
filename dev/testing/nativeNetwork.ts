// Types only: axios looks for XMLHttpRequest when it loads, which must be after this file.
import type { AxiosError, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { Socket } from '../../src/types/dependencies';
import type { FakeApi } from '../fakes/api/fakeApi';

let api: FakeApi;
let failedRequests: string[];

/** Routes the phone's network to `fakeApi`. The result collects the requests that it refuses. */
export function connectNetwork(fakeApi: FakeApi): string[] {
  api = fakeApi;
  failedRequests = [];
  return failedRequests;
}

/** The part of XMLHttpRequest that axios uses for JSON requests. */
class FakeXMLHttpRequest {
  status = 0;
  responseText = '';
  onloadend: (() => void) | null = null;
  private method = '';
  private url = '';
  private readonly headers: Record<string, string> = {};

  open(method: string, url: string): void {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name] = value;
  }

  getAllResponseHeaders(): string {
    return '';
  }

  async send(data: string | null): Promise<void> {
    const { method, headers } = this;
    const { pathname, searchParams } = new URL(this.url);
    const params = Object.fromEntries(searchParams);
    const response = await api
      .httpAdapter({ method, url: pathname, params, data, headers } as InternalAxiosRequestConfig)
      .catch((error: AxiosError) => {
        failedRequests.push(`${method} ${pathname}`);
        return error.response as AxiosResponse;
      });
    this.status = response.status;
    this.responseText = response.data;
    this.onloadend?.();
  }
}

class FakeWebSocket implements Socket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  readonly send: Socket['send'];
  readonly close: Socket['close'];

  constructor(url: string) {
    const socket = api.openSocket(url, {
      onOpen: () => this.onopen?.(),
      onMessage: (data) => this.onmessage?.({ data }),
      onClose: (code) => this.onclose?.({ code }),
    });
    this.send = socket.send;
    this.close = socket.close;
  }
}

Object.assign(globalThis, { XMLHttpRequest: FakeXMLHttpRequest, WebSocket: FakeWebSocket });
