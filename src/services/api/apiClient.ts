import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { AppDependencies, RemotePhoto } from '../../types/dependencies';
import type { Connectivity } from './connectivity';
import { createTimeoutError, parseRequestError } from './parseRequestError';
import type { ServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_STALL_TIMEOUT_MS = 30_000;

export interface ApiClientOptions {
  dependencies: Pick<AppDependencies, 'apiUrl' | 'httpAdapter' | 'photos'>;
  clock: ServerClock;
  connectivity: Connectivity;
  token?: string;
  onUnauthorized?: () => void;
}

export interface PhotoUpload {
  /** Sent as the form part `photo`. */
  photoUri: string;
  method?: 'post' | 'put';
  /** Text parts; undefined values are omitted. */
  fields?: Record<string, string | undefined>;
  query?: object;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * The only HTTP client. Its methods resolve with the response body and reject with a
 * RequestError. An instance keeps one token for life, so no request can use another account's.
 */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly headers: Record<string, string>;

  constructor(private readonly options: ApiClientOptions) {
    this.headers = options.token ? { Authorization: `Bearer ${options.token}` } : {};
    this.http = create({
      baseURL: options.dependencies.apiUrl,
      adapter: options.dependencies.httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      headers: this.headers,
      paramsSerializer: { indexes: null },
    });
  }

  get<Result>(path: string, query?: object): Promise<Result> {
    return this.sendRequest({ method: 'get', url: path, params: query });
  }

  post<Result>(path: string, body: object = {}, query?: object): Promise<Result> {
    return this.sendRequest({ method: 'post', url: path, data: body, params: query });
  }

  put<Result>(path: string, body: object, query?: object): Promise<Result> {
    return this.sendRequest({ method: 'put', url: path, data: body, params: query });
  }

  patch<Result>(path: string, body: object, query?: object): Promise<Result> {
    return this.sendRequest({ method: 'patch', url: path, data: body, params: query });
  }

  delete<Result>(path: string, query?: object): Promise<Result> {
    return this.sendRequest({ method: 'delete', url: path, params: query });
  }

  /** Sends a multipart request that may take any time, as long as it makes progress. */
  async uploadPhoto<Result>(path: string, upload: PhotoUpload): Promise<Result> {
    const form = new FormData();
    for (const [name, value] of Object.entries(upload.fields ?? {})) {
      if (value !== undefined) form.append(name, value);
    }
    await this.options.dependencies.photos.appendToForm(form, 'photo', upload.photoUri);

    const controller = new AbortController();
    const startStallTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
    let stallTimer = startStallTimer();
    try {
      return await this.sendRequest({
        method: upload.method ?? 'post',
        url: path,
        params: upload.query,
        data: form,
        // Outside a browser, axios would label the form as URL-encoded.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: ({ progress = 0 }) => {
          clearTimeout(stallTimer);
          stallTimer = startStallTimer();
          upload.onProgress?.(progress);
        },
      });
    } finally {
      clearTimeout(stallTimer);
    }
  }

  /** Returns the image source for a `photoUrl`, which is a path relative to the API. */
  getRemotePhoto(path: string): RemotePhoto {
    return {
      uri: this.http.getUri({ url: path, allowAbsoluteUrls: false }),
      headers: this.headers,
    };
  }

  private async sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const { clock, connectivity, onUnauthorized } = this.options;
    const sentAtMs = Date.now();
    try {
      const response = await this.http.request<Result>(config);
      const serverTimeMs = Number(response.headers['x-server-time']);
      if (serverTimeMs > 0) clock.recordSample(serverTimeMs, sentAtMs, Date.now());
      connectivity.markReachable();
      return response.data;
    } catch (cause) {
      if (!isAxiosError(cause)) throw cause;
      const error = config.signal?.aborted ? createTimeoutError() : parseRequestError(cause);
      if (error.status === 401) onUnauthorized?.();
      if (error.status === null || error.status >= 500) void connectivity.checkHealth();
      throw error;
    }
  }
}
