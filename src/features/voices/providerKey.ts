import { z } from 'zod'

import type { CloudEngineId } from './types'

/** The region becomes a label of the host name that receives the key. */
export const AZURE_REGION_PATTERN = /^[a-z][a-z0-9]{2,29}$/
/** Printable ASCII without spaces, which is also what an HTTP header can carry. */
const API_KEY_PATTERN = /^[!-~]{1,256}$/

export const providerKeySchema = z.object({
  apiKey: z.string(),
  /** Null for Google. */
  region: z.string().nullable(),
  /** False once the provider has refused the key, until a check passes. */
  valid: z.boolean(),
})

export type ProviderKey = z.infer<typeof providerKeySchema>
export type ProviderCredentials = Pick<ProviderKey, 'apiKey' | 'region'>

export interface KeyForm {
  apiKey: string
  region: string
}

/** Accepts what people paste: a key with a line break after it, or "West Europe". */
export function createKeyFormSchema(
  engine: CloudEngineId
): z.ZodType<ProviderCredentials, KeyForm> {
  const azureRegion = z
    .string()
    .normalize('NFKC')
    .toLowerCase()
    .overwrite((region) => region.replace(/\s/g, ''))
    .regex(AZURE_REGION_PATTERN)
  return z.object({
    apiKey: z.string().trim().min(1).regex(API_KEY_PATTERN),
    region: engine === 'cloudB' ? azureRegion : z.string().transform(() => null),
  })
}
