import { BOOK_CIRCLE, startSync, TECH_DAILY, WORLD_BRIEFING } from '../../../test/startSync'

it('restores the play order and the listing while offline', async () => {
  const first = await startSync({ chatIds: [TECH_DAILY, WORLD_BRIEFING] })
  const { selected } = first.sources.state.getState()
  const listing = first.sources.listing.getState()
  await first.stop()
  first.server.setOnline(false)

  const { sources } = await startSync({ environment: first })

  expect(sources.state.getState()).toEqual({ selected, hasSaved: true })
  expect(sources.listing.getState()).toEqual(listing)
})

it('writes nothing but the index for an unchanged listing', async () => {
  const { context, platform, sources } = await startSync({ chatIds: [TECH_DAILY] })
  await context.storage.flush()
  platform.keyValueStore.transactions.length = 0

  await sources.refresh()
  await context.storage.flush()

  expect(platform.keyValueStore.transactions.flat()).toHaveLength(1)
})

it('drops a chat that the account has left, unless it is selected', async () => {
  const { account, sources } = await startSync({ chatIds: [TECH_DAILY] })
  account.getChat(TECH_DAILY).isAvailable = false
  account.getChat(WORLD_BRIEFING).isAvailable = false

  await sources.refresh()

  expect(sources.get(WORLD_BRIEFING)).toBeUndefined()
  expect(sources.get(TECH_DAILY)).toMatchObject({ selected: true, isAvailable: false })
})

it('follows a migration that only the listing reveals', async () => {
  const { account, sources } = await startSync({ chatIds: [BOOK_CIRCLE] })
  account.addChat({ chatId: -7, title: 'Book Circle', type: 'supergroup' })
  Object.assign(account.getChat(BOOK_CIRCLE), { isAvailable: false, migratedToChatId: -7 })

  await sources.refresh()

  expect(sources.get(-7)?.selected).toBe(true)
})
