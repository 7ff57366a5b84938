import type { AppSettings } from '@/features/settings/appSettings'
import type { BuildConfig } from '@/platform/platform'

// React Native's `URL` accepts almost any text, so it cannot validate an address.
const SERVER_URL =
  /^(?:(https?):\/\/)?((?:[a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(?::(\d{1,5}))?)((?:\/[\w.~-]+)*)\/*$/i
const MAX_PORT = 65535

export type ParsedServerUrl = { url: string } | { error: 'invalid' | 'tlsRequired' }

/** Normalises an address as typed. Without a scheme it is `https://`. */
export function parseServerUrl(input: string, { requiresTls }: BuildConfig): ParsedServerUrl {
  const match = SERVER_URL.exec(input.normalize('NFKC').replaceAll('。', '.').trim())
  if (!match) return { error: 'invalid' }
  const [, scheme = 'https', authority = '', port = '0', path = ''] = match
  if (Number(port) > MAX_PORT) return { error: 'invalid' }
  if (requiresTls && scheme.toLowerCase() !== 'https') return { error: 'tlsRequired' }
  return { url: `${scheme}://${authority}`.toLowerCase() + path }
}

/** Returns the server for the next sign-in, or null if the user must enter one. */
export function getServerUrl(settings: AppSettings, config: BuildConfig): string | null {
  const result = parseServerUrl(settings.serverUrl ?? config.defaultServerUrl ?? '', config)
  return 'url' in result ? result.url : null
}
