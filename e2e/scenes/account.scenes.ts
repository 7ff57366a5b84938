import { expect } from '@playwright/test'

import type { Scene } from './scene'

export const scenes: Scene[] = [
  {
    name: 'account-error',
    async show(app) {
      await app.open()
      await app.evaluate(async ({ platform, services: { auth } }, { phone, loginCode }) => {
        platform.fileStore.clear = () => Promise.reject(new Error('I/O error'))
        platform.crashReporter.reportError = () => {}
        await auth.requestCode(phone)
        await auth.submitCode(loginCode)
      }, app.login)
      await expect(app.getButton('Sign out')).toBeVisible()
    },
  },
]
