import { getLoopbackUrl } from '../../dev/addresses'

/** The first of three consecutive ports. Set `E2E_PORT` to run beside another test run. */
const BASE_PORT = Number(process.env.E2E_PORT ?? 8300)

export const E2E_PORTS = { server: BASE_PORT, cloudFakes: BASE_PORT + 1, preview: BASE_PORT + 2 }

export const SERVER_URL = getLoopbackUrl(E2E_PORTS.server)
export const CLOUD_FAKES_URL = getLoopbackUrl(E2E_PORTS.cloudFakes)
export const PREVIEW_URL = getLoopbackUrl(E2E_PORTS.preview)

/** A database of its own, on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/earshot')
  url.pathname += '_e2e'
  return url.href
}
