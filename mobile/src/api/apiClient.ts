import { AxiosError, create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { getSessionToken } from '@/session/sessionStore';

import { trackRequest } from './activeRequests';
import { createTransportError } from './apiError';
import { createAuthorizationHeaders, throwReplyError } from './authorization';

type ApiRequestOptions = Pick<AxiosRequestConfig, 'params' | 'timeout' | 'responseType'> & {
  headers?: Record<string, string>;
  signal?: AbortSignal;
};

export const httpClient = create({
  timeout: 20_000,
  transitional: { clarifyTimeoutError: true },
  validateStatus: () => true,
});

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function resolveApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function getJson<Reply>(path: string, options?: ApiRequestOptions): Promise<Reply> {
  return sendRequest('GET', path, undefined, options);
}

export function getText(path: string, options?: ApiRequestOptions): Promise<string> {
  return sendRequest('GET', path, undefined, { ...options, responseType: 'text' });
}

export function postJson<Reply>(
  path: string,
  body: unknown = {},
  options?: ApiRequestOptions,
): Promise<Reply> {
  return sendRequest('POST', path, body, options);
}

export function putJson<Reply>(
  path: string,
  body: unknown = {},
  options?: ApiRequestOptions,
): Promise<Reply> {
  return sendRequest('PUT', path, body, options);
}

export function deleteJson<Reply>(path: string, options?: ApiRequestOptions): Promise<Reply> {
  return sendRequest('DELETE', path, undefined, options);
}

async function sendRequest<Reply>(
  method: string,
  url: string,
  data: unknown,
  options: ApiRequestOptions = {},
): Promise<Reply> {
  const token = getSessionToken();
  const headers = { ...createAuthorizationHeaders(token), ...options.headers };
  const response = await trackRequest(options.signal, (signal) =>
    httpClient.request<Reply>({ ...options, method, url, data, headers, signal }),
  ).catch(throwTransportError);
  if (response.status >= 400) throwReplyError(response.status, response.data, token);
  return response.data;
}

function throwTransportError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  if (error.code === AxiosError.ERR_CANCELED) throw createTransportError('aborted');
  throw createTransportError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
}
