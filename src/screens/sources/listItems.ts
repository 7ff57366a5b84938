import type { SelectionDraft } from '@/features/sources/selectionDraft'
import type { Source } from '@/features/sources/types'

import type { SourceRowProps } from './SourceRow'

/** A draggable list cannot be virtualised, so later rows are moved through their menu. */
const MAX_DRAGGABLE_ROWS = 20

export type RowItem = Omit<SourceRowProps, 'actions' | 'isDraggable'>
export type ListItem = RowItem | 'otherChatsHeader'

export interface ListItems {
  /** The start of the play order. */
  draggableRows: RowItem[]
  /** The rest of the play order and the other chats, or the matches of a search. */
  items: ListItem[]
}

export function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : String(item.source.chatId)
}

/** `matches` is null while there is no search. */
export function buildListItems(
  sources: readonly Source[],
  matches: readonly Source[] | null,
  { selectedIds, groupedIds }: SelectionDraft
): ListItems {
  const playIndexes = new Map(selectedIds.map((chatId, index) => [chatId, index]))

  function buildRows(section: readonly Source[]): RowItem[] {
    return section.map((source, index) => ({
      source,
      playIndex: playIndexes.get(source.chatId) ?? null,
      playsLast: source.chatId === selectedIds.at(-1),
      isFirstRow: index === 0,
      isLastRow: index === section.length - 1,
    }))
  }

  if (matches) return { draggableRows: [], items: buildRows(matches) }

  const sourcesById = new Map(sources.map((source) => [source.chatId, source]))
  const groupedRows = buildRows(groupedIds.flatMap((chatId) => sourcesById.get(chatId) ?? []))
  const groupedIdSet = new Set(groupedIds)
  const otherRows = buildRows(
    sources.filter(({ chatId, isAvailable }) => isAvailable && !groupedIdSet.has(chatId))
  )
  return {
    draggableRows: groupedRows.slice(0, MAX_DRAGGABLE_ROWS),
    items: [
      ...groupedRows.slice(MAX_DRAGGABLE_ROWS),
      ...(otherRows.length > 0 ? ['otherChatsHeader' as const] : []),
      ...otherRows,
    ],
  }
}
