import { expect, type Page } from '@playwright/test'

import type { Locale } from '@/i18n/locale'
import type { AccountServices } from '@/services/createAccountServices'

import type { Preview } from '../../dev/preview/startApp'
import {
  createLogin,
  getSimulatedAccount,
  type SimulatedAccount,
  type SimulatedLogin,
} from '../../dev/simulatorClient'
import { CLOUD_FAKES_URL, SERVER_URL } from './environment'

export interface AppOptions {
  /** An account of dev/fixtures/accounts.json. The test gets its own copy. */
  fixture?: string
  /** A multiple of speaking pace. */
  speechSpeed?: number
}

type PreviewHandles = Preview & { account: AccountServices }

/** Operates the preview. Shortcuts go through the services; a test of a flow uses its screens. */
export class AppDriver {
  login!: SimulatedLogin
  telegram!: SimulatedAccount

  constructor(
    readonly page: Page,
    private readonly fontScale = 1
  ) {}

  /** Opens a fresh installation, on Sign-in. */
  async open(options?: AppOptions) {
    await this.loadPage(options)
    await this.waitForStart()
  }

  /** Like `open`, for a start that is expected to fail. */
  async loadPage({ fixture = 'default', speechSpeed = 1 }: AppOptions = {}) {
    this.login = await createLogin(SERVER_URL, fixture)
    this.telegram = getSimulatedAccount(SERVER_URL, this.login.phone)
    const query = new URLSearchParams({
      appOnly: 'true',
      serverUrl: SERVER_URL,
      cloudFakesUrl: CLOUD_FAKES_URL,
      speechSpeed: String(speechSpeed),
      fontScale: String(this.fontScale),
    })
    await this.page.goto(`/?${query.toString()}`)
  }

  /** Opens the app signed in, on Sources. */
  async openSignedIn(options?: AppOptions) {
    await this.open(options)
    await this.signIn()
  }

  /** Signs in from the phone step, without the screens. */
  async signIn() {
    await this.evaluate(async ({ services: { auth } }, { phone, loginCode, password }) => {
      await auth.requestCode(phone)
      await auth.submitCode(loginCode)
      if (password) await auth.submitPassword(password)
    }, this.login)
    await expect(this.getTab('Sources')).toBeVisible()
  }

  /** Opens the app on the Player, with the chats selected in this order and their posts fetched. */
  async openWithSources(titles: string[], options?: AppOptions) {
    await this.openSignedIn(options)
    await this.evaluate(async ({ account: { sources } }, selectedTitles) => {
      await sources.refresh()
      const listing = sources.listing.getState().sources
      sources.save(selectedTitles.map((title) => listing.find((chat) => chat.title === title)!))
    }, titles)
    await expect
      .poll(() => this.evaluate(({ account }) => account.sync.state.getState().isFetching))
      .toBe(false)
    await this.openTab('Listen')
  }

  /** Kills the app and starts it again on the same stored data. */
  async restart() {
    await this.evaluate(({ services }) => services.storage.flush())
    await this.page.reload()
    await this.waitForStart()
  }

  getTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true })
  }

  async openTab(name: string) {
    await this.getTab(name).click()
  }

  /** Finds a button by its exact label, on the screen or sheet that is showing. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true })
  }

  /** Runs `callback` in the page. It cannot use variables of the test; pass them as `argument`. */
  async evaluate<Result, Argument = undefined>(
    callback: (handles: PreviewHandles, argument: Argument) => Result | Promise<Result>,
    argument?: Argument
  ): Promise<Result> {
    const handles = await this.page.evaluateHandle(() => ({
      ...window.preview,
      account: window.preview.services.account.state.getState().services,
    }))
    return handles.evaluate(callback as never, argument)
  }

  /** The texts that the device voice has been given since the app started. */
  getSpokenTexts() {
    return this.evaluate(({ platform }) => platform.deviceSpeech.utterances.map(({ text }) => text))
  }

  getQueuedCount() {
    return this.evaluate(({ account }) => account.posts.state.getState().queuedCount)
  }

  /** The ids of the chat's messages that carry the user's thumbs-up at Telegram. */
  async getThumbsUpMessageIds(chatId: number) {
    const { reactions } = await this.telegram.getState()
    return reactions
      .filter((reaction) => reaction.chatId === chatId && reaction.emojis.includes('👍'))
      .map(({ messageId }) => messageId)
  }

  setAirplaneMode(isOn: boolean) {
    return this.evaluate(({ platform }, value) => platform.network.setAirplaneMode(value), isOn)
  }

  /** Jumps the phone's clock ahead; the server's clock does not follow. */
  advanceClock(durationMs: number) {
    return this.evaluate(({ platform }, value) => platform.clock.advance(value), durationMs)
  }

  setLocale(locale: Locale) {
    return this.evaluate(
      ({ services }, value) => services.appSettings.setState({ locale: value }),
      locale
    )
  }

  private async waitForStart() {
    await this.page.waitForFunction(
      () => window.preview?.platform.system.isSplashScreenVisible === false
    )
  }
}
