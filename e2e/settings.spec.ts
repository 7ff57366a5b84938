import { resources } from '@/i18n/resources'

import type { AppDriver } from './support/appDriver'
import { WORLD_BRIEFING } from './support/chats'
import { expect, test } from './support/fixtures'
import { openWithListeningRecords } from './support/seedListening'

const japanese = resources.ja.translation

function listStrings(node: object): string[] {
  return Object.values(node).flatMap((value: string | object) =>
    typeof value === 'string' ? [value] : listStrings(value)
  )
}

const japaneseStrings = new Set(listStrings(japanese))
const englishStrings = listStrings(resources.en.translation).filter(
  (text) => !japaneseStrings.has(text)
)

/** Checks the accessibility tree, which holds both the visible text and what a screen reader says. */
async function expectJapaneseScreen({ page }: AppDriver) {
  const tree = await page.locator('body').ariaSnapshot()
  expect(tree).toMatch(/\p{Script=Katakana}|\p{Script=Hiragana}/u)
  expect(
    englishStrings.filter((text) => tree.includes(`"${text}"`) || tree.includes(`: ${text}\n`))
  ).toEqual([])
}

async function confirmAction(app: AppDriver, name: string) {
  await app.getButton(name).click()
  await app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click()
}

test('acceptance 11: in Japanese, every screen and its screen-reader labels are Japanese', async ({
  app,
  page,
}) => {
  await openWithListeningRecords(app)
  await app.openTab('Settings')

  await app.getButton(/^Language/).click()
  await page.getByRole('radio', { name: '日本語' }).click()

  for (const tabName of Object.values(japanese.common.tabs)) {
    await app.openTab(tabName)
    await expectJapaneseScreen(app)
  }
  const { voice, modes, readingRules, privacy, licenses } = japanese.settings
  for (const rowTitle of [
    voice,
    modes,
    readingRules,
    privacy.title,
    licenses.title,
    japanese.feedback.title,
  ]) {
    await app.getButton(new RegExp(`^${rowTitle}(,|$)`)).click()
    await expect(app.getButton(japanese.common.back)).toBeVisible()
    await expectJapaneseScreen(app)
    await app.getButton(japanese.common.back).click()
  }
  await app.restart()
  await expect(app.getTab(japanese.common.tabs.Player)).toBeVisible()
})

test('acceptance 12: signing out shows Sign-in and leaves no sources, cache or history', async ({
  app,
  page,
}) => {
  await openWithListeningRecords(app)
  await app.openTab('Settings')

  await confirmAction(app, 'Sign out')

  await expect(app.getButton('Send code')).toBeVisible()
  await expect.poll(async () => (await app.telegram.getState()).sessionCount).toBe(0)
  const storedKeys = await app.evaluate(({ platform }) => platform.keyValueStore.getAllKeys())
  expect(storedKeys.filter((key) => key.startsWith('account/'))).toEqual([])

  await app.signIn()
  await expect(page.getByRole('switch', { name: WORLD_BRIEFING.title })).not.toBeChecked()
  expect(await app.evaluate(({ account }) => account.posts.state.getState().cachedCount)).toBe(0)
  await app.openTab('History')
  await expect(page.getByText('Nothing heard yet')).toBeVisible()
})

test('the server accepts feedback', async ({ app, page }) => {
  await app.openSignedIn()
  await app.openTab('Settings')
  await app.getButton('Send feedback').click()

  await page.getByLabel('Your message').fill('Please add a car mode.')
  await page.getByLabel('Email (optional)').fill(' listener@example.org ')
  await app.getButton('Send').click()

  await expect(page.getByText('Your feedback was sent.')).toBeVisible()
  await expect(app.getTab('Settings')).toBeVisible()
})
