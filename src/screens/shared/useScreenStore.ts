import { startTransition, useContext, useEffect, useReducer } from 'react'

import { ScreenFocusContext } from '@/components'
import type { ReadonlyStore } from '@/utils/store'

/**
 * Like zustand's `useStore`, for state that changes during playback. `useStore` renders in the task
 * that changed the store; this renders in a transition, and only while the screen has focus.
 * `select` must return the same value for the same state.
 */
export function useScreenStore<State, Value>(
  store: ReadonlyStore<State>,
  select: (state: State) => Value
): Value {
  const isFocused = useContext(ScreenFocusContext)
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0)
  const value = select(store.getState())

  useEffect(() => {
    if (!isFocused) return
    function renderIfStale(): void {
      if (!Object.is(select(store.getState()), value)) startTransition(requestRender)
    }
    // The store can change between the render and its commit.
    renderIfStale()
    return store.subscribe(renderIfStale)
  }, [isFocused, select, store, value])

  return value
}
