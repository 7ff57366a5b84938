import { expect } from '@playwright/test'

import type { AppDriver } from '../support/appDriver'
import { WORLD_BRIEFING } from '../support/chats'
import type { Scene } from './scene'

/** The buttons to press, in order, by the name of the scene that they lead to. */
const BUTTON_PATHS: Record<string, (string | RegExp)[]> = {
  'settings-language': [/^Language/],
  'settings-theme': [/^Theme/],
  'settings-fetch-interval': [/^Check for posts/],
  'settings-cache-limit': [/^Keep offline/],
  'settings-sign-out': ['Sign out'],
  'settings-delete-all-data': ['Delete all data'],
  privacy: ['Privacy'],
  licenses: ['Licences'],
  'licenses-text': ['Licences', /^abort-controller/],
  feedback: ['Send feedback'],
  'feedback-invalid': ['Send feedback', 'Send'],
}

async function showSettings(app: AppDriver) {
  await app.openWithSources([WORLD_BRIEFING.title])
  await app.openTab('Settings')
  await expect(app.getButton('Send feedback')).toBeVisible()
}

export const scenes: Scene[] = [
  { name: 'settings', show: showSettings },
  ...Object.entries(BUTTON_PATHS).map(([name, buttonNames]): Scene => ({
    name,
    async show(app) {
      await showSettings(app)
      for (const buttonName of buttonNames) await app.getButton(buttonName).click()
    },
  })),
  {
    name: 'feedback-offline',
    async show(app) {
      await showSettings(app)
      await app.getButton('Send feedback').click()
      await app.page.getByLabel('Your message').fill('The sleep timer is just what I needed.')
      await app.setAirplaneMode(true)
      await app.getButton('Send').click()
      await expect(app.page.getByText('Your message is still here')).toBeVisible()
    },
  },
  {
    name: 'settings-storage-full',
    async show(app) {
      await showSettings(app)
      await app.evaluate(({ platform, services }) => {
        // The report is expected here, and would otherwise fail the scene.
        platform.crashReporter.reportError = () => undefined
        platform.keyValueStore.setMany = () => Promise.reject(new Error('Simulated write failure'))
        services.appSettings.setState({ fetchMinutes: 30 })
      })
      await expect(app.page.getByText('Free up some space')).toBeVisible()
    },
  },
]
