import { runInThisContext } from 'node:vm'

/** Jest gives tests a copy of `process`; only the real one's environment reaches `Date`. */
const { env } = runInThisContext('process') as NodeJS.Process
const originalTimeZone = env.TZ

export function setTimeZone(timeZone: string) {
  env.TZ = timeZone
}

export function restoreTimeZone() {
  if (originalTimeZone === undefined) delete env.TZ
  else env.TZ = originalTimeZone
}
