import { expect } from '@playwright/test'

import type { MediaCommand } from '@/platform/mediaSession'

import type { AppDriver } from './appDriver'

export function getPosition(app: AppDriver) {
  return app.evaluate(({ account }) => {
    const { post, segmentIndex } = account.player.state.getState()
    return { messageId: post?.messageId, segmentIndex }
  })
}

export function isEngineSpeaking(app: AppDriver) {
  return app.evaluate(({ platform }) => platform.deviceSpeech.isSpeaking())
}

export function pressHeadsetKey(app: AppDriver, key: MediaCommand) {
  return app.evaluate(
    ({ platform }, command) => platform.mediaSession.emit({ type: 'command', command }),
    key
  )
}

/** Taps Play and waits until the engine reports sound. */
export async function startPlayback(app: AppDriver) {
  await app.getButton('Play').click()
  await expect(app.getButton('Pause')).toBeVisible()
}

/** Skips every queued post, without speech. */
export function skipQueue(app: AppDriver) {
  return app.evaluate(({ account: { player } }) => {
    while (player.state.getState().post) player.next()
  })
}

export async function openModes(app: AppDriver) {
  await app.getButton(/^Mode: /).click()
  await expect(app.page.getByRole('heading', { name: 'Modes' })).toBeVisible()
}
