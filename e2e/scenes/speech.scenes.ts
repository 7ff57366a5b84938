import { expect } from '@playwright/test'

import type { AppDriver } from '../support/appDriver'
import { CHATS_WITH_DUPLICATE, WORLD_BRIEFING } from '../support/chats'
import { fillPronunciation, muteWords, openReadingRules } from '../support/readingRules'
import { openBacklog, openUpNext } from '../support/upNext'
import type { Scene } from './scene'

async function showQueue(app: AppDriver) {
  await app.openWithSources(CHATS_WITH_DUPLICATE)
  await openUpNext(app)
}

async function showRules(app: AppDriver) {
  await app.openWithSources([...CHATS_WITH_DUPLICATE, WORLD_BRIEFING.title, 'Running Club'])
  await app.evaluate(({ services }) =>
    services.readingRules.setState({
      muteWords: ['coffee', 'whale*', '#ad'],
      pronunciations: [
        { written: 'Nguyễn', spoken: 'Nwin' },
        { written: 'SQL', spoken: 'sequel' },
      ],
    })
  )
  await openReadingRules(app)
}

export const scenes: Scene[] = [
  { name: 'up-next', show: showQueue },
  {
    name: 'up-next-menu',
    async show(app) {
      await showQueue(app)
      await app.getButton(/^More options for Trams/).click()
    },
  },
  {
    name: 'up-next-skipped-offline',
    async show(app) {
      await showQueue(app)
      await app.setAirplaneMode(true)
      await app.getButton('Skip all from Riverside Neighbours').click()
    },
  },
  {
    name: 'up-next-backlog',
    async show(app) {
      await openBacklog(app)
      await expect(app.getButton(/^Show [\d,]+ more posts$/)).toBeAttached()
    },
  },
  {
    name: 'up-next-empty',
    async show(app) {
      await app.openWithSources([WORLD_BRIEFING.title])
      await openUpNext(app)
      await app.getButton('Skip all from World Briefing').click()
      await expect(app.page.getByRole('heading', { name: 'Nothing in the queue' })).toBeVisible()
    },
  },
  {
    name: 'left-out',
    async show(app) {
      await showRules(app)
      await app.getButton(/^Left out, /).click()
    },
  },
  {
    name: 'left-out-empty',
    async show(app) {
      await app.openWithSources([WORLD_BRIEFING.title])
      await openUpNext(app)
      await app.getButton('Show left-out posts').click()
    },
  },
  { name: 'reading-rules', show: showRules },
  {
    name: 'reading-rules-words',
    async show(app) {
      await showRules(app)
      await app.getButton('Add a pronunciation').scrollIntoViewIfNeeded()
    },
  },
  {
    name: 'reading-rules-mute-error',
    async show(app) {
      await showRules(app)
      await muteWords(app, 'Coffee')
    },
  },
  {
    name: 'reading-rules-pronunciation',
    async show(app) {
      await showRules(app)
      await fillPronunciation(app, 'nginx', 'engine x')
    },
  },
]
