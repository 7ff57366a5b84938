import type { Post } from '@/api/generated'
import type { EngineId } from '@/features/voices/types'

export interface FinishedPost {
  post: Post
  chatTitle: string
  status: 'heard' | 'skipped'
  durationSec: number
  engine: EngineId
  isReactionPending: boolean
}

export interface HistoryRecorder {
  /** Synchronous, so the entry joins the caller's storage transaction. */
  addEntry(finishedPost: FinishedPost): void
}
