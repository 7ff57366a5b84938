/** The ports that `npm run dev` listens on. */
export const DEV_PORTS = { server: 8000, cloudFakes: 8010, metro: 8081, preview: 5173 }

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`
}
