import { timeoutManager } from '@tanstack/react-query'
import { act, render, screen, userEvent } from '@testing-library/react-native'

import { App } from '@/App'

import type { TestApp } from './startApp'

// The timers that collect unused queries would keep Jest alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(Number(timer)),
  clearInterval: (timer) => clearInterval(Number(timer)),
})

/** Renders the whole app on services from startApp.ts. */
export async function renderApp({ services, clock }: Pick<TestApp, 'services' | 'clock'>) {
  await render(<App services={services} />)
  const user = userEvent.setup()

  return {
    user,
    /** Advances the services' virtual clock, and renders what changed. */
    advanceClock: (durationMs: number) => act(() => clock.advance(durationMs)),
    pressButton: async (name: string | RegExp) =>
      user.press(await screen.findByRole('button', { name })),
    openTab: async (name: string) => user.press(await screen.findByRole('tab', { name })),
  }
}
