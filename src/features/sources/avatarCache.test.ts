import { createEnvironment, RUNNING_CLUB, startSync } from '../../../test/startSync'

async function startAvatars() {
  const sync = await startSync({ chatIds: [] })
  return { ...sync, source: sync.sources.get(RUNNING_CLUB)! }
}

it('downloads a photo once', async () => {
  const { avatars, listRequests, source } = await startAvatars()

  const uris = await Promise.all([avatars.getUri(source), avatars.getUri(source)])
  uris.push(await avatars.getUri(source))

  expect(uris).toEqual(Array(3).fill(expect.stringMatching(/\.jpg$/)))
  expect(listRequests('avatar.get')).toHaveLength(1)
})

it('resolves to null while offline, and downloads later', async () => {
  const { avatars, server, source } = await startAvatars()

  server.setOnline(false)
  expect(await avatars.getUri(source)).toBeNull()
  server.setOnline(true)
  expect(await avatars.getUri(source)).not.toBeNull()
})

it('removes the file of a replaced photo', async () => {
  const { avatars, clock, platform, source, sources } = await startAvatars()
  await avatars.getUri(source)

  sources.update(RUNNING_CLUB, { photoId: '2' })
  await clock.advance(0)

  expect(platform.fileStore.directories.avatars.size).toBe(0)
})

it('skips the photos that a fast scroll has left behind', async () => {
  const environment = createEnvironment()
  for (const chat of environment.server.getAccount('manyChats').chats.values()) {
    chat.fixture.avatar = 'running.jpg'
  }
  const { avatars, clock, listRequests, sources } = await startSync({
    environment,
    accountName: 'manyChats',
    chatIds: [],
  })

  const uris = await clock.waitFor(
    Promise.all(sources.listing.getState().sources.map(avatars.getUri))
  )

  expect(uris.at(-1)).not.toBeNull()
  expect(listRequests('avatar.get').length).toBeLessThan(50)
})
