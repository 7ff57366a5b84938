import fc from 'fast-check'

import { allocateCredits, shouldRefill } from './credits'

function buildDemands(...counts: [queuedCount: number, waitingCount: number][]) {
  return counts.map(([queuedCount, waitingCount], chatId) => ({
    chatId,
    queuedCount,
    waitingCount,
  }))
}

it('gives the first backlog what remains after a share for each other source', () => {
  const demands = buildDemands([0, 50_000], [0, 50_000], [0, 0])

  const credits = allocateCredits(demands, { cacheLimit: 1000, freeCount: 1000 })

  expect([...credits.values()]).toEqual([900, 50, 50])
})

it('serves waiting posts in play order when there are more sources than slots', () => {
  const demands = buildDemands([0, 0], [0, 3], [0, 3], [0, 3])

  const credits = allocateCredits(demands, { cacheLimit: 2, freeCount: 2 })

  expect([...credits.values()]).toEqual([0, 1, 1, 0])
})

it('leaves half of the cache to a backlog among many quiet sources', () => {
  const demands = buildDemands(...Array<[number, number]>(300).fill([0, 0]), [0, 500])

  expect(allocateCredits(demands, { cacheLimit: 100, freeCount: 100 }).get(300)).toBe(50)
})

it('does not refill after each post when there are more sources than slots', () => {
  const demands = buildDemands(...Array<[number, number]>(300).fill([0, 3]))

  expect(shouldRefill(demands, { cacheLimit: 100, freeCount: 9 }, () => true)).toBe(false)
  expect(shouldRefill(demands, { cacheLimit: 100, freeCount: 10 }, () => true)).toBe(true)
})

it('never grants more than the free slots', () => {
  const counts = fc.array(fc.tuple(fc.nat(200), fc.nat(50_000)), { maxLength: 60 })
  fc.assert(
    fc.property(counts, fc.nat(1000), (sourceCounts, freeCount) => {
      const credits = allocateCredits(buildDemands(...sourceCounts), {
        cacheLimit: 1000,
        freeCount,
      })
      expect(Math.min(...credits.values())).toBeGreaterThanOrEqual(0)
      expect([...credits.values()].reduce((sum, credit) => sum + credit, 0)).toBeLessThanOrEqual(
        freeCount
      )
    }),
    { seed: 1 }
  )
})

it('refills an empty queue as soon as one slot is free', () => {
  const demands = buildDemands([999, 0], [0, 40])

  expect(shouldRefill(demands, { cacheLimit: 1000, freeCount: 1 }, () => true)).toBe(true)
})
