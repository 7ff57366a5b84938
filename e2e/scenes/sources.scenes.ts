import type { AppDriver } from '../support/appDriver'
import { expect } from '../support/fixtures'
import { enterCode, getSourceSwitch, submitPhone } from '../support/signIn'
import type { Scene } from './scene'

async function showPlayOrder(app: AppDriver) {
  await app.openWithSources(['World Briefing', 'Tech Daily', 'Hà Nội Sáng Nay'])
  await app.openTab('Sources')
  await expect(getSourceSwitch(app, 'World Briefing')).toBeChecked()
}

async function showMenu(app: AppDriver) {
  await showPlayOrder(app)
  await app.getButton('More options for Tech Daily').click()
  await expect(app.getButton('Move up')).toBeVisible()
}

export const scenes: Scene[] = [
  { name: 'sources', show: showPlayOrder },
  { name: 'sources-menu', show: showMenu },
  {
    name: 'sources-first-save',
    async show(app) {
      await app.openSignedIn()
      await getSourceSwitch(app, 'Tech Daily').click()
      await getSourceSwitch(app, 'World Briefing').click()
    },
  },
  {
    name: 'sources-language',
    async show(app) {
      await showMenu(app)
      await app.getButton(/^Language of posts/).click()
      await expect(app.page.getByRole('radio', { name: 'Automatic' })).toBeChecked()
    },
  },
  {
    name: 'sources-no-matches',
    async show(app) {
      await showPlayOrder(app)
      await app.page.getByRole('searchbox').fill('gardening')
      await expect(app.getButton('Show all chats')).toBeVisible()
    },
  },
  {
    name: 'sources-offline',
    async show(app) {
      await showPlayOrder(app)
      await app.setAirplaneMode(true)
      await expect(app.page.getByText(/This list may be out of date/)).toBeVisible()
    },
  },
  {
    name: 'sources-unsaved',
    async show(app) {
      await showPlayOrder(app)
      await getSourceSwitch(app, 'World Briefing').click()
      await app.openTab('Listen')
      await expect(app.getButton('Discard')).toBeVisible()
    },
  },
  {
    name: 'sources-backlog',
    async show(app) {
      await app.openSignedIn({ fixture: 'backlog' })
      await getSourceSwitch(app, 'Harbour Log 1').click()
      await app.getButton(/^(Save|Continue)$/).click()
      // A small window asks for consent in a sheet first.
      if (await app.getButton('Continue').isVisible()) await app.getButton('Save').click()
      await expect(app.getButton('Play everything')).toBeVisible()
    },
  },
  {
    name: 'sources-empty',
    async show(app) {
      await app.openSignedIn({ fixture: 'noChats' })
      await expect(app.page.getByText('No groups or channels found')).toBeVisible()
    },
  },
  {
    name: 'sources-loading',
    async show(app) {
      await app.page.routeWebSocket(/\/v1\/stream$/, () => {})
      await app.openSignedIn()
    },
  },
  {
    name: 'sources-error',
    async show(app) {
      await app.open()
      await submitPhone(app)
      await app.telegram.injectError('messages.getDialogs', 'FLOOD_WAIT_120')
      await enterCode(app)
      await expect(app.page.getByText('Your chats didn’t load')).toBeVisible()
    },
  },
]
