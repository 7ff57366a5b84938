import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'

import { useAnnounce, useSnackbar } from '@/components'
import {
  createDraft,
  moveSource,
  toggleSource,
  type SelectionDraft,
} from '@/features/sources/selectionDraft'
import { MAX_SELECTED_SOURCES } from '@/features/sources/sourceStore'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { useScreenStore } from '../shared/useScreenStore'
import type { RowActions, SourceSheet } from './rowActions'

export interface OpenSheet {
  chatId: number
  sheet: SourceSheet
}

export interface SelectionEditor extends RowActions {
  updateDraft(change: (draft: SelectionDraft) => SelectionDraft): void
  /** Returns to the saved selection. */
  resetDraft(): void
  closeSheet(): void
}

interface EditorState {
  /** Null until the first change, so that the screen follows the saved selection. */
  editedDraft: SelectionDraft | null
  openSheet: OpenSheet | null
}

export function useSelectionEditor(): {
  draft: SelectionDraft
  openSheet: OpenSheet | null
  editor: SelectionEditor
} {
  const { t } = useTranslation()
  const { haptics } = useServices().platform
  const { sources } = useAccountServices()
  const announce = useAnnounce()
  const showSnackbar = useSnackbar()
  // A store lets the actions read the current draft without changing their identity.
  const [store] = useState(() =>
    createStore<EditorState>(() => ({ editedDraft: null, openSheet: null }))
  )
  const { editedDraft, openSheet } = useStore(store)
  const selected = useScreenStore(sources.state, (state) => state.selected)
  const draft = useMemo(() => editedDraft ?? createDraft(selected), [editedDraft, selected])

  const editor = useMemo((): SelectionEditor => {
    function getDraft(): SelectionDraft {
      return store.getState().editedDraft ?? createDraft(sources.state.getState().selected)
    }

    return {
      updateDraft: (change) => store.setState({ editedDraft: change(getDraft()) }),
      resetDraft: () => store.setState({ editedDraft: null }),
      openSheet: (chatId, sheet) => store.setState({ openSheet: { chatId, sheet } }),
      closeSheet: () => store.setState({ openSheet: null }),
      toggle(chatId) {
        const toggledDraft = toggleSource(getDraft(), chatId)
        if (toggledDraft.selectedIds.length > MAX_SELECTED_SOURCES) {
          showSnackbar({ message: t('sources.tooMany', { limit: MAX_SELECTED_SOURCES }) })
        } else {
          store.setState({ editedDraft: toggledDraft })
        }
      },
      move(chatId, index) {
        const movedDraft = moveSource(getDraft(), chatId, index)
        const { selectedIds } = movedDraft
        store.setState({ editedDraft: movedDraft })
        haptics.trigger('reorder')
        announce(
          t('sources.moved', {
            position: selectedIds.indexOf(chatId) + 1,
            total: selectedIds.length,
          })
        )
      },
    }
  }, [announce, haptics, showSnackbar, sources, store, t])

  return { draft, openSheet, editor }
}
