import type { Random } from '@fleet/drives';
import { TIMEOUT_MS } from '../apps/mobile/src/api/http';
import { captivePortal, lostReply, noAnswer, serverError } from '../apps/mobile/test/replies';
import { pick } from './chance.ts';
import type { Cluster } from './startCluster.ts';
import { REQUEST_FAULTS, type Fault, type Tally } from './tally.ts';

const tooManyRequests = () =>
  Response.json({ code: 'rate_limited', message: 'Too many requests' }, { status: 429 });

interface Parts {
  cluster: Cluster;
  clock: { skip(milliseconds: number): void };
  random: Random;
  tally: Tally;
}

/** All that lies between one phone and the two API processes. */
export class BadNetwork {
  /** The share of requests that meet a fault. */
  faultRate = 0;

  private readonly parts: Parts;
  private readonly heldBack: (() => Promise<Response>)[] = [];
  private readonly underWay = new Set<Promise<Response>>();
  private lastAuthorization = '';
  private expiredAuthorization = '';

  constructor(parts: Parts) {
    this.parts = parts;
  }

  async fetch(url: string, init: RequestInit) {
    const { random } = this.parts;
    const send = () => this.deliver(url, init);
    // A request that the phone gives up on still reaches the server.
    const givenUp = noAnswer(send, init);
    // Each failed sign-in would cost a mailed code, and the server allows few of those.
    const isSignIn =
      typeof init.body === 'string' && init.body.includes('grant_type=authorization_code');
    const reply =
      !isSignIn && random.chance(this.faultRate)
        ? this.spoil(pick(random, REQUEST_FAULTS), send)
        : this.overtake(send);
    return Promise.race([reply, givenUp]);
  }

  /** As if an hour had passed, which no request outlasts. */
  async expireToken() {
    const inUse = this.lastAuthorization;
    this.heldBack.length = 0;
    await Promise.allSettled(this.underWay);
    this.expiredAuthorization = inUse;
  }

  private async spoil(fault: Fault, send: () => Promise<Response>) {
    const { random, tally } = this.parts;
    if (fault === 'request reordered') {
      this.heldBack.push(send);
      return this.timeOut();
    }
    tally[fault] += 1;
    switch (fault) {
      case 'request dropped':
        return this.timeOut();
      case 'reply dropped':
        return lostReply(send);
      case 'request repeated':
        return Promise.any([send(), send()]);
      case 'answered 500':
        return random.chance(0.5) ? send().then(serverError) : serverError();
      case 'answered 429':
        return tooManyRequests();
      case 'captive portal':
        return captivePortal();
    }
  }

  private timeOut() {
    this.parts.clock.skip(TIMEOUT_MS);
    return new Promise(() => {});
  }

  /** Sends a request, and perhaps then an older one that was held back. */
  private async overtake(send: () => Promise<Response>) {
    const reply = await send();
    const sendLate = this.parts.random.chance(0.15) && this.heldBack.shift();
    if (sendLate) {
      this.parts.tally['request reordered'] += 1;
      await Promise.allSettled([sendLate()]);
    }
    return reply;
  }

  private deliver(url: string, init: RequestInit) {
    const { cluster, random, tally } = this.parts;
    const headers = new Headers(init.headers);
    this.lastAuthorization = headers.get('authorization') ?? this.lastAuthorization;
    if (headers.get('authorization') === this.expiredAuthorization) {
      headers.set('authorization', `Bearer ${cluster.expiredToken}`);
      tally['token expired'] += 1;
    }
    const address = url.replace(cluster.url, pick(random, cluster.apiUrls));
    const reply = fetchWhole(address, { ...init, headers, signal: null });
    this.underWay.add(reply);
    return reply.finally(() => this.underWay.delete(reply));
  }
}

/** A reply that nobody reads would hold its connection. */
async function fetchWhole(url: string, init: RequestInit) {
  const reply = await fetch(url, init);
  return new Response((await reply.text()) || null, reply);
}
