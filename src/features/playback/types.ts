import type { Post } from '@/api/generated'
import type { ReadonlyStore } from '@/utils/store'

/**
 * - `preparing`: speech was requested and the engine has not reported sound yet.
 * - `waiting`: the queue is empty and the next new post will be spoken when it arrives.
 */
export type PlayerStatus = 'idle' | 'preparing' | 'playing' | 'paused' | 'waiting'

export interface PlayerState {
  status: PlayerStatus
  /** The loaded post. */
  post: Post | null
}

export interface Player {
  state: ReadonlyStore<PlayerState>
  play(): void
  pause(): void
  toggle(): void
  next(): void
  previous(): void
  skipChannel(): void
  /** Speaks a queued, excluded or already heard post now, then continues with the queue. */
  playPost(post: Post): void
}
