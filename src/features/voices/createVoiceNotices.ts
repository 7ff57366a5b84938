import { createStore } from 'zustand/vanilla'

import type { AccountContext } from '@/services/context'
import type { ReadonlyStore } from '@/utils/store'

import { FAILURE_CLASSES, type CloudFailure } from './cloud/CloudError'
import type { VoiceSettings } from './loadVoiceSettings'
import type { CloudEngineId } from './types'

export type VoiceNotice =
  | { type: 'fallback'; engine: CloudEngineId; failure: CloudFailure }
  | { type: 'deviceVoiceMissing'; language: string }

/** Explains why speech does not sound as the profile asks. Each notice is raised only once. */
export interface VoiceNotices {
  state: ReadonlyStore<{ notice: VoiceNotice | null }>
  raise(notice: VoiceNotice): void
  dismiss(): void
  /** Removes the notice of a transient failure, since the cloud voice is speaking again. */
  reportRecovery(): void
}

export function createVoiceNotices(context: AccountContext & VoiceSettings): VoiceNotices {
  const state = createStore<{ notice: VoiceNotice | null }>(() => ({ notice: null }))
  const raisedNotices = new Set<string>()
  const dismiss = (): void => state.setState({ notice: null })

  /** After a change of key or voice, the same notice can be raised again. */
  function reset(): void {
    raisedNotices.clear()
    dismiss()
  }

  context.onClose(context.providerKeys.state.subscribe(reset))
  context.onClose(context.profiles.onVoiceChange(reset))

  return {
    state,
    raise(notice) {
      const noticeKey = JSON.stringify(notice)
      if (!raisedNotices.has(noticeKey)) state.setState({ notice })
      raisedNotices.add(noticeKey)
    },
    dismiss,
    reportRecovery() {
      const { notice } = state.getState()
      if (notice?.type === 'fallback' && FAILURE_CLASSES[notice.failure] === 'transient') dismiss()
    },
  }
}
