/**
 * Drives the real services through random commands and faults, on a virtual clock.
 * FAULT_SEQUENCES sets the number of sequences, and FAULT_SEED the seed.
 */
import fc from 'fast-check'

import { SECOND_MS } from '@/utils/duration'

import { commandArbitrary } from './commands'
import { runSequence } from './runSequence'

const { FAULT_SEQUENCES, FAULT_SEED } = process.env
const SEQUENCE_COUNT = Number(FAULT_SEQUENCES ?? 200)
const SEED = Number(FAULT_SEED ?? 1)
const TIMEOUT_MS = 60 * SECOND_MS + SEQUENCE_COUNT * 2 * SECOND_MS

/** The larger backlog exceeds the cache limit, which brings paging and eviction into play. */
const initialPostCount = fc.oneof(
  { weight: 9, arbitrary: fc.nat(12) },
  { weight: 1, arbitrary: fc.constant(110) }
)
const commands = fc.array(commandArbitrary, { maxLength: 60, size: 'max' })
const jitter = fc.noShrink(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }))

afterEach(() => jest.restoreAllMocks())

test(
  `the invariants hold through ${SEQUENCE_COUNT} sequences of commands and faults`,
  async () => {
    const random = jest.spyOn(Math, 'random')
    const property = fc.asyncProperty(
      initialPostCount,
      commands,
      jitter,
      async (postCount, sequence, jitterValue) => {
        random.mockClear().mockReturnValue(jitterValue)
        await runSequence(postCount, sequence)
      }
    )
    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED, includeErrorInReport: true })
  },
  TIMEOUT_MS
)
