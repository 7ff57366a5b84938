import { act, render, screen, userEvent } from '@testing-library/react-native'

import { App } from '@/App'

import type { TestApp } from './startApp'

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
