import type { Clock } from '@/platform/clock'
import { MINUTE_MS } from '@/utils/duration'

import { AZURE_FREE_REQUESTS_PER_MINUTE, handleAzureRequest } from './azureFake'
import { handleGoogleRequest } from './googleFake'
import { GOOGLE_HOST } from './redirectCloudHosts'
import { renderTone } from './renderTone'
import type { FakeRequest, FakeResponse, RenderAudio, Synthesis } from './types'

/** `hang` sends nothing, `stall` sends only headers, and `reset` closes the connection. */
type TransportFault = 'hang' | 'stall' | 'reset'

const HTML_PAGE = { headers: { 'content-type': 'text/html' }, body: '<html>Sign in</html>' }
const RESPONSE_FAULTS = {
  http500: { status: 500 },
  http502: { status: 502 },
  http503: { status: 503 },
  html200: { status: 200, ...HTML_PAGE },
  html403: { status: 403, ...HTML_PAGE },
} satisfies Record<string, FakeResponse>

export type Fault = TransportFault | keyof typeof RESPONSE_FAULTS | 'empty200'

export interface RecordedRequest extends FakeRequest {
  timeMs: number
  /** Null after a transport fault. */
  status: number | null
  synthesis: Synthesis | null
}

export interface Reply {
  response: FakeResponse | TransportFault
  latencyMs: number
}

/** Google and Azure, without a transport. Tests change the settings and read `requests`. */
export interface CloudFakes {
  fault: Fault | null
  maxSentenceBytes: number
  azureRequestsPerMinute: number
  sampleRate: number
  getLatencyMs(characterCount: number): number
  requests: RecordedRequest[]
  handleRequest(request: FakeRequest): Reply
}

export function createCloudFakes(clock: Pick<Clock, 'getMonotonicMs'>): CloudFakes {
  let azureRequestTimesMs: number[] = []

  function exceedsAzureRateLimit({ method }: FakeRequest): boolean {
    const nowMs = clock.getMonotonicMs()
    azureRequestTimesMs = azureRequestTimesMs.filter((timeMs) => timeMs > nowMs - MINUTE_MS)
    if (azureRequestTimesMs.length >= fakes.azureRequestsPerMinute) return true
    if (method === 'POST') azureRequestTimesMs.push(nowMs)
    return false
  }

  function buildResponse(request: FakeRequest): Reply['response'] {
    const { fault } = fakes
    if (fault === 'hang' || fault === 'stall' || fault === 'reset') return fault
    if (fault && fault !== 'empty200') return RESPONSE_FAULTS[fault]

    const renderAudio: RenderAudio = (synthesis) =>
      fault ? new Uint8Array() : renderTone(synthesis, fakes.sampleRate)
    return request.url.hostname === GOOGLE_HOST
      ? handleGoogleRequest(request, renderAudio, fakes.maxSentenceBytes)
      : handleAzureRequest(request, renderAudio, exceedsAzureRateLimit(request))
  }

  const fakes: CloudFakes = {
    fault: null,
    maxSentenceBytes: 320,
    azureRequestsPerMinute: AZURE_FREE_REQUESTS_PER_MINUTE,
    sampleRate: 8000,
    getLatencyMs: (characterCount) => 100 + 3 * characterCount,
    requests: [],
    handleRequest(request) {
      const response = buildResponse(request)
      const { status = null, synthesis = null } = typeof response === 'string' ? {} : response
      fakes.requests.push({ ...request, timeMs: clock.getMonotonicMs(), status, synthesis })
      return { response, latencyMs: fakes.getLatencyMs(synthesis?.text.length ?? 0) }
    },
  }
  return fakes
}
