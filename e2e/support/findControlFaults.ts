import type { Page } from '@playwright/test'

import { MIN_TARGET_SIZE } from '@/theme/metrics'

/** Lists each control on the visible screen or sheet that lacks a role, label or state, or is small. */
export function findControlFaults(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const requiredStates: Record<string, string | null> = {
      button: null,
      link: null,
      searchbox: null,
      textbox: null,
      checkbox: 'aria-checked',
      radio: 'aria-checked',
      switch: 'aria-checked',
      tab: 'aria-selected',
      slider: 'aria-valuetext',
    }
    const roleSelectors = Object.keys(requiredStates).map((role) => `[role="${role}"]`)
    const selector = [...roleSelectors, 'input', 'textarea', '[tabindex="0"]'].join()
    const root = [...document.querySelectorAll('[role="dialog"]')].pop() ?? document

    // A scroll view takes keyboard focus, as axe requires, but is not a control.
    const isScrollView = (element: HTMLElement) =>
      !element.role && element.matches('div') && getComputedStyle(element).overflowY === 'auto'

    return [...root.querySelectorAll<HTMLElement>(selector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => !isScrollView(element))
      .flatMap((element) => {
        const role = element.role ?? (element.matches('input, textarea') ? 'textbox' : '')
        const state = requiredStates[role]
        const { width, height } = element.getBoundingClientRect()
        const faults = [
          state === undefined && 'has no control role',
          !element.ariaLabel?.trim() && 'has no label',
          state && !element.hasAttribute(state) && `has no ${state}`,
          Math.round(Math.min(width, height)) < minSize && `is ${width} × ${height} dp`,
        ]
        const name = (element.ariaLabel ?? element.innerText).slice(0, 60)
        return faults.filter(Boolean).map((fault) => `${role || 'element'} "${name}" ${fault}`)
      })
  }, MIN_TARGET_SIZE)
}
