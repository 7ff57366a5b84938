import { z } from 'zod'
import { shallow } from 'zustand/vanilla/shallow'
import { createStore } from 'zustand/vanilla'

import { ApiError } from '@/api/ApiError'
import type { Connection } from '@/api/connection'
import type { SourceInfo, SourceRef, SourceStatus } from '@/api/generated'
import type { AccountContext } from '@/services/context'
import { loadPersistedStore } from '@/storage/persistedStore'

import {
  getSourceRef,
  sourceSchema,
  type Source,
  type SourceCatalog,
  type SourcesState,
} from './types'

/** The most sources that one `posts.fetch` request can watch. */
export const MAX_SELECTED_SOURCES = 1000

const KEY_PREFIX = 'source:'

const indexSchema = z.object({
  /** The sign-in that the stored access hashes belong to. */
  sessionId: z.string().nullable(),
  hasSaved: z.boolean(),
  chatIds: z.array(z.int()),
})

export async function loadSourceStore({
  storage,
  session,
  connection,
}: Pick<AccountContext, 'storage' | 'session'> & {
  connection: Pick<Connection, 'request'>
}): Promise<SourceCatalog> {
  const index = await loadPersistedStore(storage, 'sourceIndex', indexSchema, {
    sessionId: null,
    hasSaved: false,
    chatIds: [],
  })
  const records = await storage.listValues(KEY_PREFIX, sourceSchema)
  const sources = new Map(records.map((source) => [source.chatId, source]))
  const state = createStore<SourcesState>(() => ({ selected: [], hasSaved: false }))
  const listing = createStore<{ sources: readonly Source[] }>(() => ({ sources: [] }))
  let currentRefresh: Promise<void> | null = null

  function listSelected(): Source[] {
    return [...sources.values()]
      .filter((source) => source.selected)
      .sort((first, second) => first.order - second.order)
  }

  function publish(): void {
    const { chatIds, hasSaved } = index.getState()
    const orderedIds = [...new Set([...chatIds, ...sources.keys()])]
    const listed = orderedIds.flatMap((chatId) => sources.get(chatId) ?? [])
    if (!shallow(listed, listing.getState().sources)) listing.setState({ sources: listed })

    const selected = listSelected()
    const previous = state.getState()
    if (hasSaved !== previous.hasSaved || !shallow(selected, previous.selected)) {
      state.setState({ selected, hasSaved })
    }
  }

  function putSource(source: Source): void {
    if (shallow(source, sources.get(source.chatId))) return
    sources.set(source.chatId, source)
    storage.set(KEY_PREFIX + source.chatId, source)
  }

  function changeSource(chatId: number, changes: Partial<Source>): void {
    const source = sources.get(chatId)
    if (source) putSource({ ...source, ...changes })
  }

  /** Gives a supergroup the selection of the group that it replaces, directly after that group. */
  function migrateSource(chatId: number, target: SourceRef): void {
    const group = sources.get(chatId)
    if (!group?.selected || group.isMigrated) return
    changeSource(chatId, { isAvailable: false, isMigrated: true })
    const supergroup = sources.get(target.chatId) ?? { ...group, lastReadMessageId: 0, unread: 0 }
    if (sources.get(target.chatId)?.selected) return
    for (const { chatId: laterId, order } of listSelected()) {
      if (order > group.order) changeSource(laterId, { order: order + 1 })
    }
    putSource({
      ...supergroup,
      ...getSourceRef(target),
      selected: true,
      isAvailable: true,
      order: group.order + 1,
      language: group.language,
      autoReact: group.autoReact,
    })
  }

  function applyListing(infos: readonly SourceInfo[]): void {
    for (const info of infos) putSource(mergeInfo(info, sources.get(info.chatId)))
    for (const info of infos) {
      if (info.migratedFromChatId !== null) migrateSource(info.migratedFromChatId, info)
    }
    const chatIds = new Set(infos.map((info) => info.chatId))
    for (const { chatId, selected } of [...sources.values()]) {
      if (chatIds.has(chatId)) continue
      if (selected) {
        changeSource(chatId, { isAvailable: false })
      } else {
        sources.delete(chatId)
        storage.remove(KEY_PREFIX + chatId)
      }
    }
    index.setState({ sessionId: session.id, chatIds: [...chatIds] })
    publish()
  }

  function applyStatus({ chatId, isAvailable, migratedTo, ...status }: SourceStatus): void {
    if (migratedTo) return migrateSource(chatId, migratedTo)
    if (!isAvailable) return changeSource(chatId, { isAvailable })
    const lastReadMessageId = Math.max(
      status.readMessageId,
      sources.get(chatId)?.lastReadMessageId ?? 0
    )
    changeSource(chatId, { unread: status.unread, lastReadMessageId })
  }

  function refresh(): Promise<void> {
    currentRefresh ??= connection
      .request({ type: 'sources.list' })
      .then((reply) => applyListing(reply.sources))
      .finally(() => (currentRefresh = null))
    return currentRefresh
  }

  async function ensureAccessHashes(): Promise<void> {
    if (index.getState().sessionId !== session.id) await refresh()
  }

  publish()
  return {
    state,
    listing,
    refresh,
    ensureAccessHashes,
    get: (chatId) => sources.get(chatId),
    async resolveRef(chatId) {
      await ensureAccessHashes()
      const source = sources.get(chatId)
      if (!source?.isAvailable) throw new ApiError('sourceUnavailable')
      return getSourceRef(source)
    },
    update(chatId, changes) {
      changeSource(chatId, changes)
      publish()
    },
    applyStatuses(statuses) {
      statuses.forEach(applyStatus)
      publish()
    },
    save(choices) {
      const chatIds = new Set(choices.map((choice) => choice.chatId))
      for (const { chatId } of listSelected()) {
        if (!chatIds.has(chatId)) changeSource(chatId, { selected: false })
      }
      choices.forEach(({ chatId, language, autoReact }, order) =>
        changeSource(chatId, { selected: true, order, language, autoReact })
      )
      index.setState({ hasSaved: true })
      publish()
    },
  }
}

function mergeInfo(info: SourceInfo, previous: Source | undefined): Source {
  const { chatId, accessHash, title, kind, unread, photoId, isProtected } = info
  return {
    ...(previous ?? { selected: false, order: 0, language: null, autoReact: null }),
    ...{ chatId, accessHash, title, kind, unread, photoId, isProtected },
    lastReadMessageId: Math.max(info.readMessageId, previous?.lastReadMessageId ?? 0),
    isAvailable: true,
  }
}
