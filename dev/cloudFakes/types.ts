export interface FakeRequest {
  method: string
  /** The provider's real URL. */
  url: URL
  /** Names are in lower case. */
  headers: Record<string, string | undefined>
  body: string
}

export interface Synthesis {
  text: string
  voiceName: string
  rate: number
  /** As sent: semitones to Google, a percentage to Azure. */
  pitch: number | string | null
}

export interface FakeResponse {
  status: number
  headers?: Record<string, string>
  body?: string | Uint8Array
  /** Set if the request was valid and billed. */
  synthesis?: Synthesis
}

export type RenderAudio = (synthesis: Synthesis) => Uint8Array

export function buildJsonResponse(status: number, body: unknown): FakeResponse {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }
}
