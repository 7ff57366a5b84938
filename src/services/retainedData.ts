import { loadEntryLog } from '@/features/history/entryLog'
import { startPreviewExpiry } from '@/features/history/previewExpiry'
import { startRetainedPostExpiry } from '@/features/posts/retainedPosts'

import type { AccountDataContext } from './context'

/**
 * Applies auto-delete times to the data that a revoked session leaves for the next sign-in.
 * Resolves to whether any text remains to be erased later.
 */
export async function startRetainedDataExpiry(context: AccountDataContext): Promise<boolean> {
  const hasExpiringPosts = await startRetainedPostExpiry(context)
  const previewExpiry = await startPreviewExpiry(context, await loadEntryLog(context.storage))
  await previewExpiry.eraseExpiredPreviews()
  return hasExpiringPosts || previewExpiry.hasExpiringPreviews()
}
