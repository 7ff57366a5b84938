import type { Source, SourceChoice } from './types'

export type SourceOverrides = Pick<Source, 'language' | 'autoReact'>

/** The selection while the user edits it. */
export interface SelectionDraft {
  /** In play order. */
  selectedIds: readonly number[]
  /**
   * The rows of the "Play order" section. A toggle does not change them, so that a row stays under
   * the finger and keeps the screen reader's focus; `regroupDraft` does.
   */
  groupedIds: readonly number[]
  overrides: ReadonlyMap<number, Partial<SourceOverrides>>
  /** The saved selection that the draft started from. */
  baseIds: readonly number[]
}

export function createDraft(selected: readonly Source[]): SelectionDraft {
  const chatIds = selected.map(({ chatId }) => chatId)
  return { selectedIds: chatIds, groupedIds: chatIds, baseIds: chatIds, overrides: new Map() }
}

export function regroupDraft(draft: SelectionDraft): SelectionDraft {
  return { ...draft, groupedIds: draft.selectedIds }
}

/** A grouped source that is switched on again returns to its position; another one plays last. */
export function toggleSource(draft: SelectionDraft, chatId: number): SelectionDraft {
  const selectedIds = new Set(draft.selectedIds)
  if (!selectedIds.delete(chatId)) selectedIds.add(chatId)
  const toggledDraft = { ...draft, selectedIds: [...selectedIds] }
  const groupedIndex = draft.groupedIds.indexOf(chatId)
  if (groupedIndex === -1 || !selectedIds.has(chatId)) return toggledDraft

  const previousId = draft.groupedIds
    .slice(0, groupedIndex)
    .filter((id) => selectedIds.has(id))
    .at(-1)
  const index = previousId === undefined ? 0 : draft.selectedIds.indexOf(previousId) + 1
  return moveSource(toggledDraft, chatId, index)
}

/** Moves a selected source to `index` in the play order. */
export function moveSource(draft: SelectionDraft, chatId: number, index: number): SelectionDraft {
  const selectedIds = draft.selectedIds.filter((id) => id !== chatId)
  selectedIds.splice(index, 0, chatId)
  return { ...draft, selectedIds, groupedIds: applyOrder(draft.groupedIds, selectedIds) }
}

/** Applies a drag. `chatIds` is the new order of some or all of the grouped rows. */
export function reorderGroup(draft: SelectionDraft, chatIds: readonly number[]): SelectionDraft {
  return {
    ...draft,
    selectedIds: applyOrder(draft.selectedIds, chatIds),
    groupedIds: applyOrder(draft.groupedIds, chatIds),
  }
}

export function overrideSource(
  draft: SelectionDraft,
  chatId: number,
  changes: Partial<SourceOverrides>
): SelectionDraft {
  const overrides = new Map(draft.overrides)
  return { ...draft, overrides: overrides.set(chatId, { ...overrides.get(chatId), ...changes }) }
}

export function getChoice(draft: SelectionDraft, source: Source): SourceChoice {
  const { chatId, language, autoReact } = source
  return { chatId, language, autoReact, ...draft.overrides.get(chatId) }
}

/** A source that was selected behind the draft, by a migration, stays selected. */
export function listChoices(draft: SelectionDraft, sources: readonly Source[]): SourceChoice[] {
  const sourcesById = new Map(sources.map((source) => [source.chatId, source]))
  const knownIds = new Set([...draft.baseIds, ...draft.selectedIds])
  return [
    ...draft.selectedIds.flatMap((chatId) => sourcesById.get(chatId) ?? []),
    ...sources.filter(({ chatId, selected }) => selected && !knownIds.has(chatId)),
  ].map((source) => getChoice(draft, source))
}

export function hasChanges(choices: readonly SourceChoice[], selected: readonly Source[]): boolean {
  return (
    choices.length !== selected.length ||
    choices.some(({ chatId, language, autoReact }, index) => {
      const saved = selected[index]
      return (
        chatId !== saved?.chatId || language !== saved.language || autoReact !== saved.autoReact
      )
    })
  )
}

/** Rearranges the ids that also occur in `order`; the others keep their indexes. */
function applyOrder(chatIds: readonly number[], order: readonly number[]): number[] {
  const presentIds = new Set(chatIds)
  const commonIds = order.filter((chatId) => presentIds.has(chatId))
  const movedIds = new Set(commonIds)
  let nextIndex = 0
  return chatIds.map((chatId) =>
    movedIds.has(chatId) ? (commonIds[nextIndex++] ?? chatId) : chatId
  )
}
