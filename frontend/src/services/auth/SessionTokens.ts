import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import type { TokenPair } from '../../types/generated';
import { type RefreshReason, rotateTokens } from '../api/accountApi';
import { isRefusal, RefusalError, SessionEndedError, UnreachableError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';

interface TokenListener {
  onRotated: (tokens: TokenPair) => Promise<unknown>;
  /** Called only when the server refuses the refresh token. */
  onExpired: () => void;
}

/** The tokens of one session. A request of that session can never carry another user's token. */
export class SessionTokens {
  private readonly runningRefreshes: Partial<Record<RefreshReason, Promise<void>>> = {};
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
    await this.replaceAccessToken(accessToken, request.url === '/panics' ? 'panic' : 'routine');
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

  /**
   * Callers whose `rejectedToken` was refused share one refresh. A panic does not wait for a routine
   * one, which may be stalled; the server gives both the same refresh token.
   */
  async replaceAccessToken(
    rejectedToken: string,
    reason: RefreshReason = 'routine',
  ): Promise<void> {
    this.requireOpenSession();
    if (rejectedToken !== this.tokens.accessToken) return;
    this.runningRefreshes[reason] ??= this.refreshTokens(reason).finally(() => {
      delete this.runningRefreshes[reason];
    });
    await this.runningRefreshes[reason];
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

  private async refreshTokens(reason: RefreshReason): Promise<void> {
    try {
      this.tokens = await rotateTokens(this.publicClient, this.tokens.refreshToken, reason);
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
