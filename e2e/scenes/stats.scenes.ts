import { expect } from '@playwright/test'

import { openWithListeningRecords } from '../support/seedListening'
import type { Scene } from './scene'

export const scenes: Scene[] = [
  ...['Day', 'Week', 'Month'].map((period): Scene => ({
    name: `stats-${period.toLowerCase()}`,
    async show(app) {
      await openWithListeningRecords(app)
      await app.openTab('Stats')
      await app.page.getByRole('radio', { name: period }).click()
      // The current week can be one day old.
      if (period === 'Week') await app.getButton('Previous week').click()
      await expect(app.getButton(`Previous ${period.toLowerCase()}`)).toBeVisible()
    },
  })),
  {
    name: 'stats-empty',
    async show(app) {
      await app.openSignedIn()
      await app.openTab('Stats')
      await expect(app.page.getByText('No stats yet')).toBeVisible()
    },
  },
]
