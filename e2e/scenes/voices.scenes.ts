import { expect } from '@playwright/test'

import type { AppDriver } from '../support/appDriver'
import { WORLD_BRIEFING } from '../support/chats'
import {
  addActiveProfile,
  openNewVoice,
  openVoices,
  selectRadio,
  storeKey,
} from '../support/voices'
import type { Scene } from './scene'

async function openWithProfiles(app: AppDriver, googleKey?: string) {
  await app.openWithSources([WORLD_BRIEFING.title])
  await storeKey(app, 'cloudA', googleKey)
  await addActiveProfile(app, { name: 'Bedtime', language: 'en-GB', gender: 'male', rate: 0.9 })
  await addActiveProfile(app, {
    name: 'Commute',
    engine: 'cloudA',
    voiceName: 'en-US-Neural2-F',
    gender: 'female',
    rate: 1.5,
    pitch: 3,
  })
}

async function openProfileMenu(app: AppDriver) {
  await openWithProfiles(app)
  await openVoices(app)
  await app.page.getByLabel('More options for Commute').click()
}

async function openEditor(app: AppDriver) {
  await openProfileMenu(app)
  await app.getButton('Edit').click()
  await expect(app.getButton('Voice, Neural2 F')).toBeVisible()
}

async function openKey(app: AppDriver, provider: RegExp) {
  await openWithProfiles(app)
  await openVoices(app)
  await app.getButton(provider).click()
}

export const scenes: Scene[] = [
  {
    name: 'voices-list',
    async show(app) {
      await openWithProfiles(app)
      await openVoices(app)
    },
  },
  { name: 'voices-menu', show: openProfileMenu },
  { name: 'voices-editor', show: openEditor },
  {
    name: 'voices-editor-picker',
    async show(app) {
      await openEditor(app)
      await app.getButton('Voice, Neural2 F').click()
    },
  },
  {
    name: 'voices-editor-errors',
    async show(app) {
      await openWithProfiles(app)
      await openNewVoice(app)
      await selectRadio(app, 'Azure')
      await app.getButton('Save').click()
      await app.getButton('Test').click()
      await expect(
        app.page.getByText('You haven’t added your Azure key yet.').first()
      ).toBeVisible()
    },
  },
  {
    name: 'voices-editor-missing-voice',
    async show(app) {
      await openWithProfiles(app)
      await app.evaluate(({ platform: { deviceSpeech } }) => {
        deviceSpeech.voices = deviceSpeech.voices.filter(({ language }) => language === 'fr-FR')
      })
      await openNewVoice(app)
      await expect(app.getButton('Install a voice')).toBeVisible()
    },
  },
  { name: 'voices-key-google', show: (app) => openKey(app, /^Google,/) },
  {
    name: 'voices-key-azure-refused',
    async show(app) {
      await openKey(app, /^Azure,/)
      await app.page.getByRole('textbox', { name: 'API key' }).fill('a-key-with-a-typing-error')
      await app.page.getByRole('textbox', { name: 'Region' }).fill('westeurope')
      await app.getButton('Check and save').click()
      await expect(app.page.getByText('Azure refused').first()).toBeVisible()
    },
  },
  {
    name: 'voices-profile-sheet',
    async show(app) {
      await openWithProfiles(app)
      await app.getButton('Voice: Commute').click()
    },
  },
  {
    name: 'voices-speed-sheet',
    async show(app) {
      await openWithProfiles(app)
      await app.getButton(/^Speed:/).click()
    },
  },
  {
    name: 'voices-fallback',
    async show(app) {
      await openWithProfiles(app, 'revoked-key')
      await app.getButton('Play').click()
      await expect(app.getButton('Check the key')).toBeVisible()
    },
  },
]
