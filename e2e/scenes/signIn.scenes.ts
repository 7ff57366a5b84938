import type { AppDriver } from '../support/appDriver'
import { expect } from '../support/fixtures'
import { enterCode, getField, submitPhone } from '../support/signIn'
import type { Scene } from './scene'

async function showCodeStep(app: AppDriver, fixture?: string) {
  await app.open({ fixture })
  await submitPhone(app)
  await expect(getField(app, 'Login code')).toBeVisible()
}

export const scenes: Scene[] = [
  {
    name: 'sign-in-phone',
    async show(app) {
      await app.open()
      await getField(app, 'Phone number').fill('+84 91 234 56 78')
    },
  },
  {
    name: 'sign-in-phone-invalid',
    async show(app) {
      await app.open()
      await submitPhone(app, '202 555')
      await expect(app.page.getByText(/doesn’t look right/)).toBeVisible()
    },
  },
  {
    name: 'sign-in-offline',
    async show(app) {
      await app.open()
      await app.setAirplaneMode(true)
      await submitPhone(app)
      await expect(app.page.getByText(/You’re offline/)).toBeVisible()
    },
  },
  {
    name: 'sign-in-revoked',
    async show(app) {
      await app.openSignedIn()
      await app.telegram.revokeSessions()
      await app.restart()
      await expect(app.page.getByText(/Telegram ended your session/)).toBeVisible()
    },
  },
  {
    name: 'sign-in-countries',
    async show(app) {
      await app.open()
      await app.getButton(/^Country or region/).click()
      await expect(app.page.getByRole('radio', { name: /^United States/ })).toBeVisible()
    },
  },
  {
    name: 'sign-in-server',
    async show(app) {
      await app.open()
      await app.getButton('Server').click()
      await expect(getField(app, 'Server address')).toBeVisible()
    },
  },
  {
    name: 'sign-in-code',
    async show(app) {
      await showCodeStep(app)
      await enterCode(app, '481')
    },
  },
  {
    name: 'sign-in-code-wrong',
    async show(app) {
      await showCodeStep(app)
      await enterCode(app, '48152')
      await expect(app.page.getByText(/That code is wrong/)).toBeVisible()
    },
  },
  {
    name: 'sign-in-flood-wait',
    async show(app) {
      await showCodeStep(app)
      await app.telegram.injectError('auth.signIn', 'FLOOD_WAIT_272')
      await enterCode(app, '48152')
      await expect(app.page.getByText(/Try again in 4:/)).toBeVisible()
    },
  },
  {
    name: 'sign-in-password',
    async show(app) {
      await showCodeStep(app, 'password')
      await enterCode(app)
      await expect(app.page.getByText('Hint: battery staple')).toBeVisible()
    },
  },
]
