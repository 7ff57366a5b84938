import { useEffect, useState } from 'react'

import { useServices } from '@/services/ServicesContext'
import { SECOND_MS } from '@/utils/duration'

/** Returns the seconds until the wall-clock time `deadlineMs`, and renders again each second. */
export function useCountdown(deadlineMs: number): number {
  const { clock } = useServices().platform
  const [tickCount, setTickCount] = useState(0)
  const remainingMs = Math.max(0, deadlineMs - clock.getTimeMs())
  const isRunning = remainingMs > 0

  useEffect(() => {
    if (isRunning) return clock.setTimer(() => setTickCount(tickCount + 1), SECOND_MS)
  }, [clock, isRunning, tickCount])

  return Math.ceil(remainingMs / SECOND_MS)
}
