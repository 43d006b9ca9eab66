/** A JSON client for the server. Its methods throw unless the status is 2xx. */
export class ApiClient {
  constructor(
    readonly apiUrl: string,
    readonly token?: string,
  ) {}

  get<Body>(path: string): Promise<Body> {
    return this.sendRequest('GET', path);
  }

  post<Body>(path: string, data?: unknown): Promise<Body> {
    return this.sendRequest('POST', path, data);
  }

  put<Body>(path: string, data: unknown): Promise<Body> {
    return this.sendRequest('PUT', path, data);
  }

  patch<Body>(path: string, data: unknown): Promise<Body> {
    return this.sendRequest('PATCH', path, data);
  }

  delete(path: string): Promise<void> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Body>(method: string, path: string, data?: unknown): Promise<Body> {
    const headers = new Headers({ 'Content-Type': 'application/json' });
    if (this.token) headers.set('Authorization', `Bearer ${this.token}`);
    const response = await fetch(this.apiUrl + path, {
      method,
      headers,
      body: JSON.stringify(data),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }
}
