import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import type { TokenPair } from '../../types/generated';
import { rotateTokens } from '../api/accountApi';
import { isRefusal, RefusalError, SessionEndedError, UnreachableError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';

interface TokenListener {
  onRotated: (tokens: TokenPair) => Promise<unknown>;
  /** Called only when the server refuses the refresh token. */
  onExpired: () => void;
}

/** The tokens of one session. A request of that session can never carry another user's token. */
export class SessionTokens {
  private runningRefresh: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    private tokens: TokenPair,
    private readonly publicClient: HttpClient,
    private readonly listener: TokenListener,
  ) {}

  /** Sends the bearer token. A 401 triggers one refresh and one retry. */
  readonly httpClient: HttpClient = async <Body>(request: AxiosRequestConfig) => {
    const accessToken = this.getAccessToken();
    try {
      return await this.sendRequest<Body>(request);
    } catch (error) {
      if (!isRefusal(error, 'unauthenticated')) throw error;
    }
    await this.replaceAccessToken(accessToken);
    return this.sendRequest<Body>(request).catch((error: unknown) => {
      // A 401 says nothing about the request itself, so a queue must keep it.
      throw isRefusal(error, 'unauthenticated')
        ? new UnreachableError('A new access token was refused.')
        : error;
    });
  };

  getAccessToken(): string {
    return this.tokens.accessToken;
  }

  /** All callers whose `rejectedToken` was refused share one refresh. */
  async replaceAccessToken(rejectedToken: string): Promise<void> {
    this.requireOpenSession();
    if (rejectedToken !== this.tokens.accessToken) return;
    this.runningRefresh ??= this.refreshTokens().finally(() => {
      this.runningRefresh = null;
    });
    await this.runningRefresh;
  }

  closeSession(): void {
    this.isClosed = true;
  }

  private async sendRequest<Body>(request: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    this.requireOpenSession();
    const headers = { ...request.headers, Authorization: `Bearer ${this.tokens.accessToken}` };
    const response = await this.publicClient<Body>({ ...request, headers });
    this.requireOpenSession();
    return response;
  }

  private async refreshTokens(): Promise<void> {
    try {
      this.tokens = await rotateTokens(this.publicClient, this.tokens.refreshToken);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      if (!this.isClosed) this.listener.onExpired();
      throw new SessionEndedError();
    }
    this.requireOpenSession();
    await this.listener.onRotated(this.tokens);
  }

  private requireOpenSession(): void {
    if (this.isClosed) throw new SessionEndedError();
  }
}
