import { createServices } from '@/services/createServices'
import { MINUTE_MS } from '@/utils/duration'

import { LOGIN_CODE } from '../dev/fixtureServer/fixtures'
import { createTestPlatform } from './createTestPlatform'
import { createEnvironment, type Environment } from './startSync'

export type TestApp = Awaited<ReturnType<typeof startApp>>

/** The real services on fakes and the fixture server. A new environment is signed out. */
export async function startApp(
  { clock, server, platform }: Omit<Environment, 'listRequests'> = createEnvironment()
) {
  const services = await createServices(platform)

  function getAccount() {
    const account = services.account.state.getState().services
    if (!account) throw new Error('No account is signed in')
    return account
  }

  return {
    clock,
    server,
    platform,
    services,
    getAccount,
    /** `accountName` is that of an account in dev/fixtures/accounts.json. */
    async signIn(accountName = 'default') {
      const { phone, password } = server.getAccount(accountName).fixture
      await services.auth.requestCode(phone)
      await services.auth.submitCode(LOGIN_CODE)
      if (password) await services.auth.submitPassword(password)
      await clock.advanceUntil(() => services.account.state.getState().services !== null)
      return getAccount()
    },
    /** Ends the default account's session at Telegram, and waits until its services have closed. */
    async revokeSession() {
      server.getAccount().revokeSessions()
      await clock.advanceUntil(() => services.account.state.getState().services === null)
    },
    /** Selects the chats in this order, and waits for their posts. */
    async selectSources(titles: string[]) {
      const { sources, sync } = getAccount()
      await clock.waitFor(sources.refresh())
      const listing = sources.listing.getState().sources
      sources.save(titles.map((title) => listing.find((source) => source.title === title)!))
      await clock.advanceUntil(() => !sync.state.getState().isFetching)
    },
  }
}

/** The real services, signed in, with the posts of the chats fetched. */
export async function startAppWithSources(titles = ['World Briefing', 'Tech Daily']) {
  const app = await startApp()
  const account = await app.signIn()
  await app.selectSources(titles)
  return { ...app, account }
}

/** Returns an environment with a copy of the app's disk and keystore, as after a kill. */
export async function killApp({ clock, server, platform: oldPlatform }: TestApp) {
  oldPlatform.system.appState.setState({ isForeground: false })
  await clock.advance(MINUTE_MS)
  const platform = createTestPlatform({ clock, network: { ...server.network } })
  await platform.keyValueStore.setMany(Object.fromEntries(oldPlatform.keyValueStore.records))
  platform.secureStore = oldPlatform.secureStore
  return { clock, server, platform }
}
