import type { StoreApi } from 'zustand/vanilla'

/** State that only its owning service writes. React reads it with zustand's `useStore`. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>
