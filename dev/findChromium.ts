import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** Returns `CHROMIUM_PATH`, or else a Chromium on PATH, or undefined for Playwright's own. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? []
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => join(directory, name))
  )
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path))
}
