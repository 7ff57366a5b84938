import { expect } from '@playwright/test'

import type { AppDriver } from '../support/appDriver'
import { TECH_DAILY, WORLD_BRIEFING } from '../support/chats'
import { skipQueue, startPlayback } from '../support/player'
import type { Scene } from './scene'

/** Slow enough for a scene to stay on one sentence while it is captured. */
const SLOW_SPEECH = { speechSpeed: 0.5 }

function openPlayer(app: AppDriver, titles = [WORLD_BRIEFING.title, TECH_DAILY.title]) {
  return app.openWithSources(titles, SLOW_SPEECH)
}

async function playThirdPost(app: AppDriver) {
  await openPlayer(app)
  await app.evaluate(({ account: { player } }) => {
    player.next()
    player.next()
    player.playFromSegment(2)
  })
  await expect(app.page.getByTestId('spoken-word')).toBeVisible()
}

async function expectText(app: AppDriver, text: RegExp) {
  await expect(app.page.getByText(text).first()).toBeVisible()
}

export const scenes: Scene[] = [
  { name: 'player-playing', show: playThirdPost },
  {
    name: 'player-offline',
    async show(app) {
      await openPlayer(app, [TECH_DAILY.title, WORLD_BRIEFING.title])
      await app.setAirplaneMode(true)
      await expectText(app, /saved posts can still play/)
    },
  },
  {
    name: 'player-headlines',
    async show(app) {
      await openPlayer(app, ['Наука и новости', TECH_DAILY.title])
      await app.evaluate(({ services }) => services.modeSettings.setState({ sleepKind: 'minutes' }))
      await app.page.getByRole('switch', { name: 'Headlines' }).click()
      await expect(app.getButton('Read the whole post')).toBeVisible()
    },
  },
  {
    name: 'player-sleep-timer',
    async show(app) {
      await playThirdPost(app)
      await app.getButton(/^Sleep timer/).click()
      await app.page.getByRole('radio', { name: 'Minutes', exact: true }).click()
      await expectText(app, /Left until playback stops/)
    },
  },
  {
    name: 'player-attachment',
    async show(app) {
      await openPlayer(app, ['Running Club'])
      await app.evaluate(({ account: { player } }) => {
        while (player.state.getState().post?.media === null) player.next()
      })
      await expectText(app, /^(Photo|Poll)$/)
    },
  },
  {
    name: 'player-sponsored',
    async show(app) {
      await openPlayer(app, ['Le Matin Éco'])
      await skipQueue(app)
      await expectText(app, /^Sponsored$/)
    },
  },
  {
    name: 'player-waiting',
    async show(app) {
      await app.openWithSources([TECH_DAILY.title])
      await skipQueue(app)
      await app.evaluate(({ account: { stats } }, { chatId }) => {
        stats.addListeningTime(22 * 60_000)
        for (let count = 0; count < 31; count += 1) stats.addHeardPost(chatId)
      }, TECH_DAILY)
      await app.getButton('Play').click()
      await expect(app.getButton('Stop waiting')).toBeVisible()
    },
  },
  {
    name: 'player-no-sources',
    async show(app) {
      await app.openSignedIn()
      await app.openTab('Listen')
      await expect(app.getButton('Choose sources')).toBeVisible()
    },
  },
  {
    name: 'player-loading',
    async show(app) {
      await app.openSignedIn()
      await app.openTab('Listen')
      await app.evaluate(async ({ account: { sources, connection } }) => {
        await sources.refresh()
        connection.request = () => new Promise(() => {})
        sources.save(sources.listing.getState().sources.slice(0, 1))
      })
      await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
    },
  },
  {
    name: 'player-speech-failed',
    async show(app) {
      await openPlayer(app)
      await app.evaluate(({ platform }) => void (platform.deviceSpeech.behavior = 'fail'))
      await app.getButton('Play').click()
      await expectText(app, /voice stopped working/)
    },
  },
  {
    name: 'player-during-call',
    async show(app) {
      await openPlayer(app, ['東京くらし便り'])
      await app.evaluate(({ platform }) => platform.mediaSession.startCall())
      await app.getButton('Play').click()
      await expectText(app, /A call or another app/)
    },
  },
  {
    name: 'player-battery-notice',
    async show(app) {
      await openPlayer(app, ['Hà Nội Sáng Nay'])
      await app.evaluate(({ platform }) => void (platform.system.hasBatteryRestriction = true))
      await startPlayback(app)
      await expect(app.getButton('Open battery settings')).toBeVisible()
    },
  },
]
