import { z } from 'zod'

import { DEV_PORTS, getLoopbackUrl } from '../addresses'

/** The preview's query parameters. */
export const previewOptionsSchema = z.object({
  /** Shows the app alone, without the dev panel. A narrow window always does. */
  appOnly: z.stringbool().default(false),
  serverUrl: z.string().default(getLoopbackUrl(DEV_PORTS.server)),
  cloudFakesUrl: z.string().default(getLoopbackUrl(DEV_PORTS.cloudFakes)),
  /** Replaces the browser's voice with a silent one at this multiple of speaking pace. */
  speechSpeed: z.coerce.number().positive().optional(),
  /** Emulates the system's text size. */
  fontScale: z.coerce.number().positive().default(1),
})

export type PreviewOptions = z.infer<typeof previewOptionsSchema>
