import type { AppDriver } from './appDriver'

export async function openUpNext(app: AppDriver) {
  await app.getButton(/^Up next/).click()
}

/** Opens Up next for a chat with more posts than the cache holds. */
export async function openBacklog(app: AppDriver) {
  await app.openSignedIn({ fixture: 'backlog' })
  await app.evaluate(async ({ account: { sources } }) => {
    await sources.refresh()
    sources.save([...sources.listing.getState().sources])
  })
  await app.openTab('Listen')
  await openUpNext(app)
}
