import { apiUrl } from './environment';

/** Calls the API with a bearer token or an ingest key, to arrange or inspect a test's data. */
export class TestApi {
  constructor(readonly token?: string) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.sendRequest('POST', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PATCH', path, body);
  }

  /** Returns the response body, and throws unless the status is 2xx. */
  async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const headers = new Headers();
    if (this.token) headers.set('Authorization', `Bearer ${this.token}`);
    if (body) headers.set('Content-Type', 'application/json');

    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Result);
  }
}
