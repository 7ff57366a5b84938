import type { Auth } from '@/features/auth/createAuth'
import { loadHistory } from '@/features/history/loadHistory'
import { createPlaybackServices } from '@/features/playback/createPlaybackServices'
import { createPostServices } from '@/features/posts/createPostServices'
import { createSpeechServices } from '@/features/speech/createSpeechServices'
import { loadStats } from '@/features/stats/loadStats'
import { createVoiceServices } from '@/features/voices/createVoiceServices'
import type { VoiceSettings } from '@/features/voices/loadVoiceSettings'

import type { AccountContext } from './context'

type Services<Factory extends (...args: never[]) => unknown> = Awaited<ReturnType<Factory>>

export type AccountServices = Services<typeof createPostServices> &
  Services<typeof createSpeechServices> &
  Services<typeof createVoiceServices> &
  Services<typeof createPlaybackServices> & {
    session: AccountContext['session']
    history: Services<typeof loadHistory>
    stats: Services<typeof loadStats>
  }

/** Loads the signed-in account's data and starts its services. */
export async function createAccountServices(
  context: AccountContext & VoiceSettings & { auth: Auth }
): Promise<AccountServices> {
  const [postServices, voiceServices, stats] = await Promise.all([
    createPostServices(context),
    createVoiceServices(context),
    loadStats(context),
  ])
  const [history, speechServices] = await Promise.all([
    loadHistory({ ...context, ...postServices }),
    createSpeechServices({ ...context, ...postServices, ...voiceServices, stats }),
  ])
  const services = { ...postServices, ...voiceServices, ...speechServices, history, stats }
  // The reading rules must see these removals, and the player must not load an expired post.
  postServices.sync.removeExpiredPosts()
  const playbackServices = await createPlaybackServices({ ...context, ...services })

  // Posts may arrive only after the reading rules and the player have subscribed.
  postServices.sync.start()
  return { ...services, ...playbackServices, session: context.session }
}
