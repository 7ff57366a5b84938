import type { AppDriver } from './appDriver'

/** The first post of the second chat repeats the first post of the first. */
export const CHATS_WITH_DUPLICATE = ['City Transit Alerts', 'Riverside Neighbours']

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

export async function openReadingRules(app: AppDriver) {
  await app.openTab('Settings')
  await app.getButton(/^Reading rules/).click()
}

export async function muteWords(app: AppDriver, input: string) {
  await app.getButton('Mute a word').click()
  await app.page.getByRole('textbox', { name: 'Word or phrase' }).fill(input)
  await app.getButton('Add').click()
}

export async function fillPronunciation(app: AppDriver, written: string, spoken: string) {
  await app.getButton('Add a pronunciation').click()
  await app.page.getByRole('textbox', { name: 'Written as' }).fill(written)
  await app.page.getByRole('textbox', { name: 'Say it as' }).fill(spoken)
}
