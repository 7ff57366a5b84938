const CONTROL_SELECTOR = '[role=switch], [role=radio], [role=checkbox], [role=tab]'

/** On a phone the space bar presses any control; react-native-web lets it press only buttons. */
export function emulateSpaceKey(): void {
  document.addEventListener('keydown', (event) => {
    const { key, repeat, target } = event
    if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CONTROL_SELECTOR)) return
    event.preventDefault()
    if (!repeat) target.click()
  })
}
