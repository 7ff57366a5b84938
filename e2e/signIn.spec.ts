import { WORLD_BRIEFING } from './support/chats'
import { expect, test } from './support/fixtures'
import { enterCode, getField, getSourceSwitch, signIn, submitPhone } from './support/signIn'

test('acceptance 1: a phone number and its code lead to the account’s chats', async ({ app }) => {
  await app.open()

  await submitPhone(app)
  await enterCode(app)

  await expect(getSourceSwitch(app, 'World Briefing')).toHaveAccessibleName(/Channel, 9 unread/)
  await expect(getSourceSwitch(app, 'Running Club')).toHaveAccessibleName(/Group/)
})

test('the two-step password is asked for with its hint, and can be retried', async ({
  app,
  page,
}) => {
  await app.open({ fixture: 'password' })
  await submitPhone(app)
  await enterCode(app)
  await expect(page.getByText('Hint: battery staple')).toBeVisible()

  await getField(app, 'Password').fill('wrong horse')
  await app.getButton('Continue').click()
  await expect(page.getByText(/That password is wrong/)).toBeVisible()

  await getField(app, 'Password').fill(app.login.password!)
  await page.keyboard.press('Enter')
  await expect(getSourceSwitch(app, 'World Briefing')).toBeVisible()
})

test('typing after a wrong code starts a new code', async ({ app, page }) => {
  await app.open()
  await submitPhone(app)
  await enterCode(app, '99999')
  await expect(page.getByText(/That code is wrong/)).toBeVisible()

  await page.keyboard.type(app.login.loginCode)

  await expect(getSourceSwitch(app, 'World Briefing')).toBeVisible()
})

test('an expired code returns to the same number, ready for a new code', async ({ app, page }) => {
  await app.open()
  await submitPhone(app)
  await app.telegram.injectError('auth.signIn', 'PHONE_CODE_EXPIRED')
  await enterCode(app)
  await expect(page.getByText(/That code has expired/)).toBeVisible()

  await app.getButton('Send code').click()
  await enterCode(app)

  await expect(getSourceSwitch(app, 'World Briefing')).toBeVisible()
})

test('a banned number is told so', async ({ app, page }) => {
  await app.open({ fixture: 'banned' })
  await submitPhone(app)
  await expect(page.getByText(/Telegram has banned this number/)).toBeVisible()
})

test('an unregistered number is sent to the Telegram app', async ({ app, page }) => {
  await app.open({ fixture: 'unregistered' })
  await submitPhone(app)
  await enterCode(app)
  await expect(page.getByText(/This number has no Telegram account/)).toBeVisible()
})

test('a flood wait counts down, also after a restart', async ({ app, page }) => {
  await app.open({ fixture: 'floodWait' })
  await submitPhone(app)
  await expect(page.getByText(/Try again in 1:\d\d/)).toBeVisible()

  await app.restart()
  await expect(app.getButton('Send code')).toBeDisabled()

  await app.advanceClock(90_000)
  await expect(app.getButton('Send code')).toBeEnabled()
})

test('the code step survives a kill', async ({ app }) => {
  await app.open()
  await submitPhone(app)
  await expect(getField(app, 'Login code')).toBeVisible()

  await app.restart()
  await enterCode(app)

  await expect(getSourceSwitch(app, 'World Briefing')).toBeVisible()
})

test('after a revocation, the same account finds its sources and gets new posts', async ({
  app,
  page,
}) => {
  await app.openWithSources([WORLD_BRIEFING.title])
  await app.telegram.revokeSessions()
  await app.restart()
  await expect(page.getByText(/Telegram ended your session/)).toBeVisible()
  await app.telegram.publishMessage(WORLD_BRIEFING.chatId, { text: 'The ferry is back.' })

  await signIn(app)

  await expect(app.getTab('Listen')).toHaveAttribute('aria-selected', 'true')
  await expect.poll(() => app.getQueuedCount()).toBe(10)
})

test.describe('with large text on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, fontScale: 2 })

  test('a wrong code scrolls its error into view', async ({ app, page }) => {
    await app.open()
    await submitPhone(app)
    await enterCode(app, '99999')
    await expect(page.getByText(/That code is wrong/)).toBeInViewport({ ratio: 1 })
  })

  test('a flood wait scrolls its countdown into view', async ({ app, page }) => {
    await app.open({ fixture: 'floodWait' })
    await submitPhone(app)
    await expect(page.getByText(/Too many attempts/)).toBeInViewport({ ratio: 1 })
  })
})
