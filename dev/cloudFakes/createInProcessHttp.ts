import axios, { AxiosError, type AxiosAdapter, type AxiosInstance } from 'axios'

import type { Clock } from '@/platform/clock'

import type { CloudFakes } from './createCloudFakes'
import { isCloudHost } from './redirectCloudHosts'

/**
 * Returns an axios instance that reaches `fakes` without a socket, so that latency passes on a
 * virtual clock. A request to any other host fails.
 */
export function createInProcessHttp(fakes: CloudFakes, clock: Clock): AxiosInstance {
  const adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const fail = (): void => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
      const url = new URL(config.url ?? '')
      if (!isCloudHost(url.hostname)) return fail()

      const headers = Object.entries({ ...config.headers.toJSON(true), 'User-Agent': 'okhttp' })
      const { response, latencyMs } = fakes.handleRequest({
        method: config.method?.toUpperCase() ?? 'GET',
        url,
        headers: Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), value])),
        body: (config.data as string | undefined) ?? '',
      })
      config.signal?.addEventListener?.('abort', fail)
      if (response === 'hang' || response === 'stall') return

      clock.setTimer(() => {
        if (response === 'reset') return fail()
        const body = Buffer.from(response.body ?? '')
        const data = config.responseType === 'arraybuffer' ? body : body.toString()
        resolve({
          status: response.status,
          statusText: '',
          headers: response.headers ?? {},
          data,
          config,
        })
      }, latencyMs)
    })
  return axios.create({ adapter })
}
