import type { ZodType } from 'zod'

import type { Platform } from '@/platform/platform'
import { SECOND_MS } from '@/utils/duration'

import { ApiError, createRefusalError } from './ApiError'
import type { ServerInfo } from './generated'
import { zErrorResponse, zServerInfo } from './generated/zod.gen'

/** A sign-in step includes the server's own connection to Telegram. */
const HTTP_TIMEOUT_MS = 30 * SECOND_MS

type HttpPlatform = Pick<Platform, 'clock' | 'network'>

export interface JsonRequest {
  serverUrl: string
  path: string
  /** Makes the request a POST. */
  body?: object
  sessionToken?: string
}

/** Resolves to the response, parsed with `schema`. Rejects only with an `ApiError`. */
export async function requestJson<Value>(
  { clock, network }: HttpPlatform,
  { serverUrl, path, body, sessionToken }: JsonRequest,
  schema: ZodType<Value>
): Promise<Value> {
  const response = await network.http
    .request<unknown>({
      method: body ? 'POST' : 'GET',
      url: serverUrl + path,
      data: body,
      headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : undefined,
      timeout: HTTP_TIMEOUT_MS,
      validateStatus: null,
    })
    .catch(() => {
      // The axios error is dropped because it holds the request body, which can be a password.
      throw new ApiError(network.status.getState().isOnline ? 'serverUnavailable' : 'network')
    })

  if (response.status >= 400) {
    const refusal = zErrorResponse.safeParse(response.data)
    if (refusal.success) throw createRefusalError(refusal.data, clock)
    throw new ApiError(response.status >= 500 ? 'serverUnavailable' : 'invalidResponse')
  }
  const result = schema.safeParse(response.data)
  if (!result.success) throw new ApiError('invalidResponse')
  return result.data
}

export function getServerInfo(platform: HttpPlatform, serverUrl: string): Promise<ServerInfo> {
  return requestJson(platform, { serverUrl, path: '/v1/info' }, zServerInfo)
}
