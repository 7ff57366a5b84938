import { shallow } from 'zustand/vanilla/shallow'

import type { AvatarCache, SourceStore } from '@/features/sources/types'
import type { NowPlaying } from '@/platform/mediaSession'
import type { AccountContext } from '@/services/context'
import type { ReadonlyStore } from '@/utils/store'

import { getChatTitle } from './chatTitle'
import { isSpeechActive, type PlayerState } from './types'

export type AudioSessionDependencies = AccountContext & {
  sources: SourceStore
  avatars: AvatarCache
}

/** The only user of `platform.mediaSession`, which it keeps in step with the player's state. */
export interface AudioSession {
  isRunning(): boolean
  /** Takes the audio focus for the player. Resolves to false if the system refuses. */
  activate(): Promise<boolean>
  /** Keeps the output running for a voice sample while the player is silent. */
  setSamplePlaying(isPlaying: boolean): void
}

export function createAudioSession(
  { platform, i18n, sources, avatars }: AudioSessionDependencies,
  state: ReadonlyStore<PlayerState>
): AudioSession {
  const { mediaSession, crashReporter } = platform
  let phase: 'inactive' | 'running' | 'suspended' = 'inactive'
  let pendingActivation: Promise<boolean> | null = null
  let isSamplePlaying = false
  let shownNowPlaying: NowPlaying | null = null
  let artwork: { chatId: number; uri: string | null } | null = null

  function getArtworkUri(chatId: number): string | null {
    const source = sources.get(chatId)
    if (source && artwork?.chatId !== chatId) {
      artwork = { chatId, uri: null }
      avatars.getUri(source).then((uri) => {
        if (artwork?.chatId !== chatId) return
        artwork = { chatId, uri }
        updateMediaSession()
      }, crashReporter.reportError)
    }
    return artwork?.chatId === chatId ? artwork.uri : null
  }

  /** The lock screen is visible to anyone, so it names the chat and sender and shows no text. */
  function getNowPlaying(): NowPlaying {
    const { post, status } = state.getState()
    const isPlaying = isSpeechActive(status)
    if (!post) {
      const subtitle = status === 'waiting' ? i18n.t('player.waitingShort') : ''
      return { title: i18n.t('player.caughtUp'), subtitle, artworkUri: null, isPlaying }
    }
    const title = getChatTitle(sources, post)
    const subtitle = post.sender === title ? '' : post.sender
    return { title, subtitle, artworkUri: getArtworkUri(post.chatId), isPlaying }
  }

  function updateMediaSession(): void {
    if (pendingActivation || phase === 'inactive') return
    const { status } = state.getState()
    if (status === 'idle' && !isSamplePlaying) {
      phase = 'inactive'
      mediaSession.deactivate()
      return
    }
    const nowPlaying = getNowPlaying()
    if (!shallow(nowPlaying, shownNowPlaying)) {
      shownNowPlaying = nowPlaying
      mediaSession.update(nowPlaying)
    }
    if (status === 'paused' && phase === 'running' && !isSamplePlaying) {
      phase = 'suspended'
      mediaSession.suspend()
    }
  }

  async function requestFocus(): Promise<boolean> {
    shownNowPlaying = getNowPlaying()
    const isGranted = await mediaSession.activate(shownNowPlaying).catch((error: unknown) => {
      crashReporter.reportError(error)
      return false
    })
    pendingActivation = null
    if (isGranted) phase = 'running'
    updateMediaSession()
    return isGranted
  }

  state.subscribe(updateMediaSession)

  return {
    isRunning: () => phase === 'running',
    activate() {
      if (phase === 'running') return Promise.resolve(true)
      pendingActivation ??= requestFocus()
      return pendingActivation
    },
    setSamplePlaying(isPlaying) {
      isSamplePlaying = isPlaying
      updateMediaSession()
    },
  }
}
