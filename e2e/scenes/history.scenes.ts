import { expect } from '@playwright/test'

import type { AppDriver } from '../support/appDriver'
import { openWithListeningRecords } from '../support/seedListening'
import type { Scene } from './scene'

async function showHistory(app: AppDriver) {
  await openWithListeningRecords(app)
  await app.openTab('History')
  await expect(app.getButton(/, Heard, /).first()).toBeVisible()
}

export const scenes: Scene[] = [
  { name: 'history', show: showHistory },
  {
    name: 'history-empty',
    async show(app) {
      await app.openSignedIn()
      await app.openTab('History')
      await expect(app.page.getByText('Nothing heard yet')).toBeVisible()
    },
  },
  {
    name: 'history-no-matches',
    async show(app) {
      await showHistory(app)
      await app.page.getByRole('searchbox').fill('volcano')
      await expect(app.page.getByText('No posts found')).toBeVisible()
    },
  },
  {
    name: 'history-clear',
    async show(app) {
      await showHistory(app)
      await app.getButton('Clear history').click()
      await expect(app.page.getByRole('dialog')).toBeVisible()
    },
  },
  {
    name: 'history-error',
    async show(app) {
      await openWithListeningRecords(app)
      await app.restart()
      await app.evaluate(({ platform }) => {
        platform.keyValueStore.getMany = () => Promise.reject(new Error('Simulated read failure'))
      })
      await app.openTab('History')
      await expect(app.getButton('Try again')).toBeVisible()
    },
  },
]
