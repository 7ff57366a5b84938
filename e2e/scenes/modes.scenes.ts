import { expect } from '@playwright/test'

import type { AppDriver } from '../support/appDriver'
import { WORLD_BRIEFING } from '../support/chats'
import { openModes } from '../support/player'
import type { Scene } from './scene'

async function showModes(app: AppDriver) {
  await app.openWithSources([WORLD_BRIEFING.title])
  await openModes(app)
}

export const scenes: Scene[] = [
  { name: 'modes-continuous', show: showModes },
  {
    name: 'modes-batch',
    async show(app) {
      await showModes(app)
      await app.page.getByRole('radio', { name: 'Minutes', exact: true }).click()
      await app.page.getByRole('radio', { name: /^Batch/ }).click()
    },
  },
  {
    name: 'modes-notifications-refused',
    async show(app) {
      await showModes(app)
      await app.evaluate(({ platform: { notifier } }) => {
        notifier.isPermissionGranted = false
        notifier.grantsPermission = false
      })
      await app.page.getByRole('radio', { name: /^Batch/ }).click()
      await expect(app.getButton('Open notification settings')).toBeVisible()
    },
  },
]
