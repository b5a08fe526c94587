import {
  accountRefusal,
  errorReplySchema,
  SIGN_IN_CLIENT,
  SIGN_IN_PATHS,
  tokenErrorSchema,
  tokenReplySchema,
} from '@fleet/domain';
import type { Secrets } from '../services';
import { ApiError, SessionEndedError, UnreachableError, type SessionEnd } from './errors';
import { formPost, readBody, type Http, type HttpReply, type HttpRequest } from './http';
import { saveTokens, type Tokens } from './tokens';

interface Parts {
  http: Http;
  secrets: Secrets;
  onSessionEnded(reason: SessionEnd): void;
}

/** Sends requests as one user, and keeps that user's tokens fresh. */
export class SignedInClient {
  private readonly parts: Parts;
  private tokens: Tokens;
  private refreshing: Promise<void> | null = null;

  constructor(tokens: Tokens, parts: Parts) {
    this.tokens = tokens;
    this.parts = parts;
  }

  /** Resolves only with a reply that is not an error. */
  async send(request: HttpRequest): Promise<HttpReply> {
    const tokensUsed = this.tokens;
    let reply = await this.sendOnce(request);
    // The server says when a token has expired, because the phone's clock may be wrong.
    if (reply.status === 401) {
      if (tokensUsed === this.tokens) await this.refresh();
      reply = await this.sendOnce(request);
    }
    if (reply.status < 400) return reply;

    const error = readBody(reply, errorReplySchema);
    const refusal = accountRefusal(error.code);
    throw refusal ? this.endSession(refusal) : new ApiError(reply.status, error);
  }

  /** Resolves with the last tokens, once nothing more will be written to the keystore. */
  async close(): Promise<Tokens> {
    this.parts.http.close();
    await Promise.allSettled([this.refreshing]);
    return this.tokens;
  }

  private sendOnce(request: HttpRequest): Promise<HttpReply> {
    const headers = { ...request.headers, authorization: `Bearer ${this.tokens.accessToken}` };
    return this.parts.http.send({ ...request, headers });
  }

  private refresh(): Promise<void> {
    this.refreshing ??= this.exchangeRefreshToken().finally(() => {
      this.refreshing = null;
    });
    return this.refreshing;
  }

  private async exchangeRefreshToken(): Promise<void> {
    const reply = await this.parts.http.send(
      formPost(SIGN_IN_PATHS.token, {
        grant_type: 'refresh_token',
        client_id: SIGN_IN_CLIENT.clientId,
        refresh_token: this.tokens.refreshToken,
      }),
    );
    if (reply.status !== 200) {
      const { error, error_description } = readBody(reply, tokenErrorSchema);
      if (error !== 'invalid_grant')
        throw new UnreachableError(`The token refresh got status ${reply.status}`);
      throw this.endSession(accountRefusal(error_description) ?? 'session_expired');
    }

    const { access_token, refresh_token } = readBody(reply, tokenReplySchema);
    const tokens = { ...this.tokens, accessToken: access_token, refreshToken: refresh_token };
    // Stored before use: the old refresh token stays good only until its successor is spent.
    await saveTokens(this.parts.secrets, tokens);
    this.tokens = tokens;
  }

  private endSession(reason: SessionEnd): SessionEndedError {
    this.parts.onSessionEnded(reason);
    return new SessionEndedError(reason);
  }
}
