import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { createEnvironment, startSync, TECH_DAILY, TRANSIT_ALERTS } from '../../../test/startSync'

async function startOutbox(environment = createEnvironment()) {
  const sync = await startSync({ environment, chatIds: [TECH_DAILY, TRANSIT_ALERTS] })
  return { ...sync, getLikedIds: () => sync.account.reactions.map(({ messageId }) => messageId) }
}

describe('which posts get a reaction', () => {
  it.each([
    [true, null, [201]],
    [false, null, []],
    [true, false, []],
    [false, true, [201]],
  ])('with autoReact %s and the override %s: %j', async (autoReact, override, expectedIds) => {
    const { clock, context, getLikedIds, hear, sources } = await startOutbox()
    context.modeSettings.setState({ autoReact })
    sources.update(TECH_DAILY, { autoReact: override })

    hear(TECH_DAILY, 201)
    await clock.advance(MINUTE_MS)

    expect(getLikedIds()).toEqual(expectedIds)
  })

  it('sends nothing for a post that has the thumbs-up', async () => {
    const environment = createEnvironment()
    environment.server.getAccount().getChat(TECH_DAILY).addThumbsUp(201)
    const { clock, hear, listRequests } = await startOutbox(environment)

    hear(TECH_DAILY, 201)
    await clock.advance(MINUTE_MS)

    expect(listRequests('reaction.send')).toEqual([])
  })

  it('sends nothing more for a replay', async () => {
    const { clock, hear, listRequests } = await startOutbox()
    hear(TECH_DAILY, 201)
    await clock.advance(MINUTE_MS)

    hear(TECH_DAILY, 201)
    await clock.advance(MINUTE_MS)

    expect(listRequests('reaction.send')).toHaveLength(1)
  })

  it('withdraws waiting reactions when auto-reaction is turned off', async () => {
    const { clock, context, getLikedIds, hear, server } = await startOutbox()
    server.setOnline(false)
    hear(TECH_DAILY, 201)

    context.modeSettings.setState({ autoReact: false })
    server.setOnline(true)
    await clock.advance(MINUTE_MS)

    expect(getLikedIds()).toEqual([])
  })
})

describe('delivery', () => {
  it('sends offline reactions after a restart, in order and 5 s apart', async () => {
    const first = await startOutbox()
    first.server.setOnline(false)
    for (const messageId of [203, 201, 202]) first.hear(TECH_DAILY, messageId)
    await first.stop()
    first.server.setOnline(true)

    const { account, clock } = await startSync({ environment: first })
    const startMs = clock.getTimeMs()
    await clock.advance(MINUTE_MS)

    expect(account.reactions.map(({ messageId, timeMs }) => [messageId, timeMs - startMs])).toEqual(
      [
        [203, 0],
        [201, 5000],
        [202, 10_000],
      ]
    )
  })

  it('records the pending and the sent state on the post', async () => {
    const { clock, hear, posts } = await startOutbox()
    const key = `${TECH_DAILY}:201`

    hear(TECH_DAILY, 201)
    expect(posts.get(key)).toMatchObject({ reactionPending: true, reactionSent: false })
    await clock.advance(0)
    expect(posts.get(key)).toMatchObject({ reactionPending: false, reactionSent: true })
  })

  it('takes effect once if the reply is lost', async () => {
    const { clock, getLikedIds, hear, posts, server } = await startOutbox()
    server.faults.getDelays = ({ type }) => (type === 'reaction.result' ? [] : [0])
    hear(TECH_DAILY, 201)
    await clock.advance(SECOND_MS)

    server.faults.getDelays = () => [0]
    await clock.advance(MINUTE_MS)

    expect(getLikedIds()).toEqual([201])
    expect(posts.get(`${TECH_DAILY}:201`)?.reactionSent).toBe(true)
  })

  it('sends nothing until the heard status is on disk', async () => {
    const { clock, getLikedIds, hear, platform } = await startOutbox()
    platform.keyValueStore.beforeWrite = () => {
      throw new Error('Disk full')
    }

    hear(TECH_DAILY, 201)
    await clock.advance(MINUTE_MS)
    expect(getLikedIds()).toEqual([])

    platform.keyValueStore.beforeWrite = undefined
    await clock.advance(5 * MINUTE_MS)
    expect(getLikedIds()).toEqual([201])
  })

  it('keeps to a flood wait across a restart', async () => {
    const first = await startOutbox()
    first.server.refuseNext('reaction.send', 'floodWait', 600)
    first.hear(TECH_DAILY, 201)
    await first.clock.advance(0)
    await first.stop()
    const { clock, listRequests } = await startSync({ environment: first })

    await clock.advance(599 * SECOND_MS)
    expect(listRequests('reaction.send')).toHaveLength(1)
    await clock.advance(SECOND_MS)
    expect(first.getLikedIds()).toEqual([201])
  })

  it('is not delayed by setting the phone’s time back', async () => {
    const { clock, getLikedIds, hear } = await startOutbox()
    hear(TECH_DAILY, 201)
    await clock.advance(0)

    clock.setTimeMs(clock.getTimeMs() - HOUR_MS)
    hear(TECH_DAILY, 202)
    await clock.advance(5 * SECOND_MS)

    expect(getLikedIds()).toEqual([201, 202])
  })

  it('finishes sending after the app has left the foreground', async () => {
    const { clock, getLikedIds, hear, platform, server } = await startOutbox()
    hear(TECH_DAILY, 201)
    hear(TECH_DAILY, 202)

    platform.system.appState.setState({ isForeground: false })
    await clock.advance(MINUTE_MS)

    expect(getLikedIds()).toEqual([201, 202])
    expect(server.getConnectionCount()).toBe(0)
  })
})

describe('refusals', () => {
  it('settles a forbidden reaction quietly, and still marks the post as read', async () => {
    const { account, clock, getQueue, hear, outbox } = await startOutbox()
    const onSettlement = jest.fn()
    outbox.settlements.subscribe(onSettlement)
    const [messageId = 0] = getQueue(TRANSIT_ALERTS)

    hear(TRANSIT_ALERTS, messageId)
    await clock.advance(MINUTE_MS)

    expect(onSettlement.mock.calls).toEqual([
      [{ postKey: `${TRANSIT_ALERTS}:${messageId}`, isSent: false }],
    ])
    expect(account.getChat(TRANSIT_ALERTS).readMessageId).toBe(messageId)
  })

  it('lets later reactions pass one on which the server fails', async () => {
    const { clock, getLikedIds, hear, server } = await startOutbox()
    server.refuseNext('reaction.send', 'internalError')

    hear(TECH_DAILY, 201)
    hear(TECH_DAILY, 202)
    await clock.advance(MINUTE_MS)

    expect(getLikedIds()).toEqual([202, 201])
  })

  it('reports a frozen account and does not retry', async () => {
    const { clock, hear, listRequests, outbox, server } = await startOutbox()
    server.refuseNext('reaction.send', 'accountFrozen')

    hear(TECH_DAILY, 201)
    await clock.advance(MINUTE_MS)

    expect(outbox.state.getState().isAccountFrozen).toBe(true)
    expect(listRequests('reaction.send')).toHaveLength(1)
  })
})
