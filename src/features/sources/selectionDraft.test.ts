import { buildSource } from '../../../test/builders'
import {
  createDraft,
  hasChanges,
  listChoices,
  moveSource,
  overrideSource,
  reorderGroup,
  toggleSource,
} from './selectionDraft'

const SELECTED = [1, 2, 3].map((chatId) => buildSource({ chatId }))
const DRAFT = createDraft(SELECTED)

it('plays a newly selected source last, and leaves its row where it is', () => {
  expect(toggleSource(DRAFT, 4)).toMatchObject({ selectedIds: [1, 2, 3, 4], groupedIds: [1, 2, 3] })
})

it.each([1, 2, 3])('returns source %i to its position when it is switched on again', (chatId) => {
  expect(toggleSource(toggleSource(DRAFT, chatId), chatId)).toEqual(DRAFT)
})

it('moves a row past one that is switched off', () => {
  const draft = moveSource(toggleSource(DRAFT, 2), 3, 0)
  expect(draft).toMatchObject({ selectedIds: [3, 1], groupedIds: [3, 2, 1] })
})

it('applies a drag of the first rows without moving the later ones', () => {
  expect(reorderGroup(toggleSource(DRAFT, 4), [2, 1]).selectedIds).toEqual([2, 1, 3, 4])
})

it('counts an override as a change', () => {
  const draft = overrideSource(DRAFT, 2, { autoReact: false })
  expect(hasChanges(listChoices(draft, SELECTED), SELECTED)).toBe(true)
})

it('keeps a source that a migration selected during the editing', () => {
  const choices = listChoices(toggleSource(DRAFT, 1), [...SELECTED, buildSource({ chatId: 9 })])
  expect(choices.map(({ chatId }) => chatId)).toEqual([2, 3, 9])
})
