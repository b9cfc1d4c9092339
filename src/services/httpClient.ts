import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import { toAppError, type AppError } from './appError';

export const REQUEST_TIMEOUT_MS = 15_000;

export type HttpRequest = Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'data'>;
export type HttpResult<Data> = { data: Data; error?: undefined } | { error: AppError };

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export async function sendRequest(
  functionsUrl: string,
  idToken: string | null,
  request: HttpRequest,
): Promise<HttpResult<unknown>> {
  try {
    const { data } = await httpClient.request<unknown>({
      ...request,
      baseURL: functionsUrl,
      headers: idToken ? { Authorization: `Bearer ${idToken}` } : {},
    });
    // A proxy can answer 200 with an HTML page, which must not count as success.
    return data && typeof data === 'object' ? { data } : { error: { code: 'unexpected' } };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (error.response) return { error: toAppError(error.response.data) };
    return { error: { code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network' } };
  }
}
