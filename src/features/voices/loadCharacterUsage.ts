import { format } from 'date-fns/format'
import { z } from 'zod'

import type { AppContext } from '@/services/context'
import { loadPersistedStore } from '@/storage/persistedStore'
import type { ReadonlyStore } from '@/utils/store'

import type { CloudEngineId } from './types'

const usageSchema = z.object({ month: z.string(), cloudA: z.int(), cloudB: z.int() })
type Usage = z.infer<typeof usageSchema>

const NO_USAGE: Usage = { month: '', cloudA: 0, cloudB: 0 }

/** The characters that each provider can bill for this phone in the current calendar month. */
export interface CharacterUsage {
  state: ReadonlyStore<Usage>
  getCount(engine: CloudEngineId): number
  add(engine: CloudEngineId, characterCount: number): void
  reset(): void
}

export async function loadCharacterUsage(context: AppContext): Promise<CharacterUsage> {
  const state = await loadPersistedStore(context.storage, 'characterUsage', usageSchema, NO_USAGE)

  function getCurrentUsage(): Usage {
    const month = format(context.platform.clock.getTimeMs(), 'yyyy-MM')
    return state.getState().month === month ? state.getState() : { ...NO_USAGE, month }
  }

  return {
    state,
    getCount: (engine) => getCurrentUsage()[engine],
    add(engine, characterCount) {
      const usage = getCurrentUsage()
      state.setState({ ...usage, [engine]: usage[engine] + characterCount })
    },
    reset: () => state.setState(NO_USAGE),
  }
}
