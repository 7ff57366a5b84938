import { z } from 'zod'

import type { FeedbackRequest } from '@/api/generated'
import { zFeedbackRequest } from '@/api/generated/zod.gen'
import { requestJson } from '@/api/http'
import type { Auth } from '@/features/auth/createAuth'
import type { ActiveSession } from '@/features/auth/types'
import type { Platform } from '@/platform/platform'

const { message, replyTo } = zFeedbackRequest.shape

export const MESSAGE_MAX_LENGTH = message.maxLength

/** The server's rules, applied to the fields as typed: stray spaces and full-width letters pass. */
export const feedbackFormSchema = z.object({
  message: z.string().trim().pipe(message),
  replyTo: z
    .string()
    .transform((address) => address.normalize('NFKC').trim() || null)
    .pipe(replyTo),
})

export type Feedback = z.output<typeof feedbackFormSchema>

/** Rejects with an `ApiError`. */
export async function sendFeedback(
  { platform, auth }: { platform: Platform; auth: Auth },
  session: ActiveSession,
  feedback: Feedback
): Promise<void> {
  const body: FeedbackRequest = { ...feedback, appVersion: platform.config.version }
  const sessionToken = auth.getCredentials(session).getToken()
  await requestJson(
    platform,
    { serverUrl: session.serverUrl, path: '/v1/feedback', body, sessionToken },
    z.unknown()
  )
}
