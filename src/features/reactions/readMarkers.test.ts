import { MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { RUNNING_CLUB, startSync, TECH_DAILY } from '../../../test/startSync'

async function startMarkers() {
  const sync = await startSync({ chatIds: [TECH_DAILY, RUNNING_CLUB] })
  const getMarkers = () => sync.listRequests('read.mark').map(({ maxMessageId }) => maxMessageId)
  return { ...sync, getMarkers }
}

it('sends one marker for posts that finish close together', async () => {
  const { clock, getMarkers, hear, posts } = await startMarkers()

  hear(TECH_DAILY, 201)
  await clock.advance(SECOND_MS)
  posts.update(`${TECH_DAILY}:202`, { status: 'skipped' })
  await clock.advance(MINUTE_MS)

  expect(getMarkers()).toEqual([202])
})

it('stays below the oldest queued post until that is heard', async () => {
  const { clock, getMarkers, hear } = await startMarkers()
  hear(TECH_DAILY, 201)
  hear(TECH_DAILY, 203)
  await clock.advance(MINUTE_MS)

  hear(TECH_DAILY, 202)
  await clock.advance(MINUTE_MS)

  expect(getMarkers()).toEqual([201, 203])
})

it('does not pass the unheard posts of a deselected source', async () => {
  const { clock, getMarkers, hear, select } = await startMarkers()
  hear(TECH_DAILY, 201)
  hear(TECH_DAILY, 205)

  await select([])
  await clock.advance(MINUTE_MS)

  expect(getMarkers()).toEqual([201])
})

it('covers every member of an album', async () => {
  const { clock, getMarkers, hear } = await startMarkers()

  for (const messageId of [500, 501, 502, 503]) hear(RUNNING_CLUB, messageId)
  await clock.advance(MINUTE_MS)

  expect(getMarkers()).toEqual([505])
})

it('keeps an excluded post that its own marker passes', async () => {
  const { clock, hear, posts } = await startMarkers()
  posts.update(`${TECH_DAILY}:201`, { status: 'excluded' })

  hear(TECH_DAILY, 202)
  await clock.advance(MINUTE_MS)

  expect(posts.get(`${TECH_DAILY}:201`)?.status).toBe('excluded')
})

it('sends nothing if the setting is off', async () => {
  const { clock, context, getMarkers, hear } = await startMarkers()
  hear(TECH_DAILY, 201)

  context.modeSettings.setState({ markRead: false })
  hear(TECH_DAILY, 202)
  await clock.advance(MINUTE_MS)

  expect(getMarkers()).toEqual([])
})

it('sends an offline marker after a restart', async () => {
  const first = await startMarkers()
  first.server.setOnline(false)
  first.hear(TECH_DAILY, 201)
  await first.stop()
  first.server.setOnline(true)

  await startSync({ environment: first })
  await first.clock.advance(MINUTE_MS)

  expect(first.getMarkers()).toEqual([201])
})
