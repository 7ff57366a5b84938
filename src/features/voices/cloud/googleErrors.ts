import { z } from 'zod'

import type { CloudFailure } from './CloudError'

const envelopeSchema = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z.array(z.object({ '@type': z.string(), reason: z.string().optional() })).default([]),
  }),
})

const FAILURES_BY_REASON: Record<string, CloudFailure> = {
  API_KEY_INVALID: 'keyRefused',
  SERVICE_DISABLED: 'apiDisabled',
  BILLING_DISABLED: 'billingDisabled',
  ACCESS_DENIED: 'keyRestricted',
  RATE_LIMIT_EXCEEDED: 'rateLimited',
}
const RESTRICTED_KEY_REASON = /^API_KEY_\w+_BLOCKED$/
/** A 400 has no reason when the voice or the text is at fault, so only its message tells which. */
const VOICE_MESSAGE =
  /^(Voice '|Requested language code|Gender neutral|This voice does not support)/
const LONG_SENTENCE_MESSAGE = 'This request contains sentences that are too long'

export function isLongSentenceError(body: unknown): boolean {
  const message = envelopeSchema.safeParse(body).data?.error.message
  return message?.startsWith(LONG_SENTENCE_MESSAGE) ?? false
}

/** Classifies by reason before status, because Google answers a bad key with 400. */
export function classifyGoogleError(status: number, body: unknown): CloudFailure {
  if (status === 429) return 'rateLimited'
  if (status >= 500) return 'serverError'

  const error = envelopeSchema.safeParse(body).data?.error
  // Without Google's envelope, the response comes from a proxy or a captive portal.
  if (!error) return 'unreachable'

  const errorInfo = error.details.find((detail) => detail['@type'].endsWith('.ErrorInfo'))
  const reason = errorInfo?.reason ?? ''
  const failure = FAILURES_BY_REASON[reason]
  if (failure) return failure
  if (RESTRICTED_KEY_REASON.test(reason)) return 'keyRestricted'
  if (status === 401 || status === 403) return 'keyRefused'
  if (status !== 400) return 'serverError'
  return VOICE_MESSAGE.test(error.message) ? 'voiceRejected' : 'textRejected'
}
