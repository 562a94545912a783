export const API_URLS = String(process.env.SIMULATION_API_URLS).split(' ');

export class RefusalError extends Error {}

/** A client without faults that shares no code with the app. */
export class DirectClient {
  constructor(
    private readonly apiUrl: string,
    private readonly accessToken = '',
  ) {}

  send(method: string, path: string, body?: object) {
    return fetch(this.apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.accessToken}`,
        'Content-Type': 'application/json',
      },
      body: body && JSON.stringify(body),
    });
  }

  /** Returns the JSON body. A 409 throws `RefusalError`. */
  async call(method: string, path: string, body?: object) {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      const ErrorType = response.status === 409 ? RefusalError : Error;
      throw new ErrorType(
        `${method} ${path} answered ${response.status}: ${text}`,
      );
    }
    return JSON.parse(text);
  }

  /** Returns the file's bytes in base64. */
  async downloadMedia(remoteKey: string) {
    const response = await this.send('GET', `/media/${remoteKey}`);
    return Buffer.from(await response.arrayBuffer()).toString('base64');
  }

  /** Returns a fresh download, which fits one page of the default size. */
  async downloadRecords() {
    return (await this.call('GET', '/sync')).changes;
  }
}
