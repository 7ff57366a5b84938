import { CHATS_WITH_DUPLICATE, TECH_DAILY, WORLD_BRIEFING } from './support/chats'
import { expect, test } from './support/fixtures'
import { openBacklog, openUpNext } from './support/upNext'

const PORTUGAL_POST_ID = 102

test.describe('with two plain chats', () => {
  test.beforeEach(async ({ app }) => {
    await app.openWithSources([WORLD_BRIEFING.title, TECH_DAILY.title])
    await openUpNext(app)
  })

  test('lists each chat with its time remaining', async ({ page }) => {
    await expect(page.getByText(/^15 posts · about \d+ min$/)).toBeVisible()
    await expect(
      page.getByRole('heading', { name: /^World Briefing, 9 posts · about \d+ minutes?$/ })
    ).toBeVisible()
  })

  test('plays from a post', async ({ app }) => {
    await app.getButton(/^Night trains/).click()
    await expect(app.getButton(/^Current post, Night trains/)).toBeVisible()
    await expect
      .poll(() => app.getSpokenTexts())
      .toContainEqual(expect.stringMatching(/^Night trains/))
  })

  test('skips one post from its menu', async ({ app, page }) => {
    await app.getButton(/^More options for Portugal/).click()
    await app.getButton('Skip this post').click()
    await expect(page.getByText(/^14 posts · about/)).toBeVisible()
    await expect(app.getButton(/^Portugal/)).toBeHidden()
  })

  test("skips a chat's backlog and undoes it", async ({ app, page }) => {
    await app.getButton('Skip all from World Briefing').click()
    await expect(page.getByText('Skipped 9 posts')).toBeVisible()
    await expect(page.getByRole('heading', { name: /^World Briefing,/ })).toBeHidden()
    await app.getButton('Undo').click()
    await expect(page.getByRole('heading', { name: /^World Briefing, 9 posts/ })).toBeVisible()
  })

  test('shows an edit made in Telegram', async ({ app }) => {
    await app.telegram.editMessage(WORLD_BRIEFING.chatId, PORTUGAL_POST_ID, 'Spain ran on wind.')
    await expect(app.getButton(/^Spain ran on wind/)).toBeVisible()
  })

  test('drops a post deleted in Telegram', async ({ app, page }) => {
    await app.telegram.deleteMessage(WORLD_BRIEFING.chatId, PORTUGAL_POST_ID)
    await expect(page.getByText(/^14 posts · about/)).toBeVisible()
    await expect(app.getButton(/^Portugal/)).toBeHidden()
  })

  test('drops the posts read in Telegram', async ({ app, page }) => {
    await app.telegram.markRead(TECH_DAILY.chatId, TECH_DAILY.firstUnreadId + 1)
    await expect(page.getByText(/^13 posts · about/)).toBeVisible()
  })
})

test('a long backlog is collapsed until the listener expands it', async ({ app }) => {
  await openBacklog(app)
  await expect(app.getButton(/^More options for/)).toHaveCount(5)
  await app.getButton(/^Show [\d,]+ more posts$/).click()
  await expect(app.getButton(/^More options for/).nth(7)).toBeVisible()
})

test('a repeat is listed with its reason and plays without a reaction', async ({ app }) => {
  const riversideChatId = -1000000001011
  await app.openWithSources(CHATS_WITH_DUPLICATE, { speechSpeed: 20 })
  await openUpNext(app)
  await app.getButton('Left out, 1').click()
  await app.getButton(/^The Harbour Bridge.*Repeats a post in City Transit Alerts/).click()
  await expect
    .poll(() => app.getThumbsUpMessageIds(riversideChatId), { timeout: 30_000 })
    .toEqual([1101, 1102])
})
