import { Agent } from 'node:http'

import { test as base, expect } from '@playwright/test'
import axios from 'axios'

import { AppDriver } from './appDriver'

export { expect }

// Node and uvicorn both drop an idle connection after 5 s, so reusing one can meet a reset.
axios.defaults.httpAgent = new Agent({ keepAlive: false })

export const test = base.extend<{ app: AppDriver; fontScale: number }>({
  fontScale: [1, { option: true }],
  /** Fails the test if the app throws or reports an error. */
  async app({ page, fontScale }, runTest) {
    const pageErrors: string[] = []
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message))
    await runTest(new AppDriver(page, fontScale))
    expect(pageErrors).toEqual([])
  },
})
