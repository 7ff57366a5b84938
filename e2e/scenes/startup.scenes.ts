import { expect } from '@playwright/test'

import type { AppDriver } from '../support/appDriver'
import type { Scene } from './scene'

async function openWithUnreadableKeystore(app: AppDriver) {
  await app.page.addInitScript(() => {
    window.reportError = () => {}
    const { get } = IDBObjectStore.prototype
    IDBObjectStore.prototype.get = function (key) {
      if (this.transaction.db.name === 'earshot-secrets') throw new Error('Keystore failure')
      return get.call(this, key)
    }
  })
  await app.loadPage()
  await expect(app.getButton('Reset sign-in')).toBeVisible()
}

export const scenes: Scene[] = [
  { name: 'startup-keystore-error', isStartupFailure: true, show: openWithUnreadableKeystore },
  {
    name: 'startup-reset-sign-in',
    isStartupFailure: true,
    async show(app) {
      await openWithUnreadableKeystore(app)
      await app.getButton('Reset sign-in').click()
      await expect(app.getButton('Reset')).toBeVisible()
    },
  },
]
