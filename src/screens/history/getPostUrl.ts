import type { PostId } from '@/features/posts/types'

/** The marked id of a channel or supergroup is this offset minus its own id. */
const CHANNEL_ID_OFFSET = -1_000_000_000_000

/** Returns Telegram's link for members of the chat, or null for a basic group, which has none. */
export function getPostUrl({ chatId, messageId }: PostId): string | null {
  if (chatId >= CHANNEL_ID_OFFSET) return null
  return `https://t.me/c/${CHANNEL_ID_OFFSET - chatId}/${messageId}`
}
