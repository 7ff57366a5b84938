import type { StorageScope } from '@/storage/types'

import { chatModelSchema, EMPTY_CHAT_MODEL, type ChatModel } from './chatModel'

const KEY_PREFIX = 'chatModel:'

export interface ChatModels {
  get(chatId: number): ChatModel
  set(chatId: number, model: ChatModel): void
}

/** Loads the models of `selectedChatIds`, and removes those of other chats. */
export async function loadChatModels(
  storage: StorageScope,
  selectedChatIds: readonly number[]
): Promise<ChatModels> {
  const getKey = (chatId: number): string => `${KEY_PREFIX}${chatId}`
  const models = await storage.getMany(selectedChatIds.map(getKey), chatModelSchema)
  for (const key of await storage.listKeys(KEY_PREFIX)) {
    if (!models.has(key)) storage.remove(key)
  }

  return {
    get: (chatId) => models.get(getKey(chatId)) ?? EMPTY_CHAT_MODEL,
    set(chatId, model) {
      models.set(getKey(chatId), model)
      storage.set(getKey(chatId), model)
    },
  }
}
