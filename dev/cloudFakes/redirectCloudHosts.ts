import type { AxiosInstance } from 'axios'

export const GOOGLE_HOST = 'texttospeech.googleapis.com'
const AZURE_HOST = /^[a-z0-9]+\.tts\.speech\.(microsoft\.com|azure\.cn|azure\.us)$/

export function isCloudHost(hostname: string): boolean {
  return hostname === GOOGLE_HOST || AZURE_HOST.test(hostname)
}

/**
 * Makes `http` send requests for the providers to the fakes instead, as `<fakesUrl>/<host>/<path>`.
 * This file is safe to import in a browser.
 */
export function redirectCloudHosts(http: AxiosInstance, fakesUrl: string): AxiosInstance {
  http.interceptors.request.use((config) => {
    const [, hostname = '', path = ''] = /^https:\/\/([^/]+)(.*)$/.exec(config.url ?? '') ?? []
    if (isCloudHost(hostname)) config.url = `${fakesUrl}/${hostname}${path}`
    return config
  })
  return http
}
