import axios, { AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import pTimeout from 'p-timeout';

import { SECOND } from '@/core/time/durations';

export interface HttpSettings {
  baseUrl: string;
  /** Leave it out in a browser, where the header fails the CORS preflight. */
  userAgent?: string;
  timeoutMs?: number;
  retries?: number;
  /** The wait before the first retry. Each later one doubles it. */
  backoffMs?: number;
  /** False only when the device knows that it has no connection. */
  isOnline?: () => boolean;
  signal?: AbortSignal;
}

/** A Retry-After of an hour must not hold a check up for that long. */
const LONGEST_BACKOFF = 10 * SECOND;
/** In Node, axios times out only on silence, which a body that trickles in never reaches. */
const TIMEOUTS_PER_BODY = 3;
const LARGEST_BODY_BYTES = 64 * 1024 * 1024;

/** An HTML error page or cut-off JSON stays a string, even with a 200. */
function isJsonSuccess({ status, data }: AxiosResponse): boolean {
  return status >= 200 && status < 300 && typeof data === 'object' && data !== null;
}

/** A client that retries timeouts, refusals (403, 429), 5xx and unusable bodies with backoff. */
export function createHttp(
  {
    baseUrl,
    userAgent,
    timeoutMs = 10 * SECOND,
    retries = 3,
    backoffMs = SECOND,
    isOnline = () => true,
    signal,
  }: HttpSettings,
  isUsable: (response: AxiosResponse) => boolean = isJsonSuccess,
): AxiosInstance {
  const send = axios.getAdapter(axios.defaults.adapter);
  const http = axios.create({
    adapter: (config) =>
      pTimeout(send(config), {
        milliseconds: TIMEOUTS_PER_BODY * timeoutMs,
        fallback: () => Promise.reject(new AxiosError('Too slow', AxiosError.ETIMEDOUT, config)),
      }),
    baseURL: baseUrl,
    timeout: timeoutMs,
    headers: userAgent ? { 'User-Agent': userAgent } : {},
    maxContentLength: LARGEST_BODY_BYTES,
    signal,
  });
  axiosRetry(http, {
    retries,
    shouldResetTimeout: true,
    validateResponse: isUsable,
    retryCondition: (error) =>
      !axios.isCancel(error) && isOnline() && !isFinal(error.response?.status),
    retryDelay: (attempt, error) =>
      Math.min(exponentialDelay(attempt, error, backoffMs / 2), LONGEST_BACKOFF),
  });
  return http;
}

function isFinal(status: number | undefined): boolean {
  return status !== undefined && status >= 400 && status < 500 && ![403, 408, 429].includes(status);
}

export function statusOf(error: unknown): number | undefined {
  return axios.isAxiosError(error) ? error.response?.status : undefined;
}
