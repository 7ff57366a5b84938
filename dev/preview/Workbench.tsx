import { useState, type ReactNode } from 'react'
import { createRoot } from 'react-dom/client'

import { DevPanel } from './DevPanel'
import type { Preview } from './startApp'

/** The app in a phone-sized frame, with the dev panel beside it. */
function Workbench(): ReactNode {
  const [preview, setPreview] = useState<Preview | null>(null)
  const appQuery = new URLSearchParams(location.search)
  appQuery.set('appOnly', 'true')

  function waitForPreview(appWindow: Window): void {
    if (appWindow.preview) setPreview(appWindow.preview)
    else setTimeout(() => waitForPreview(appWindow), 100)
  }

  return (
    <main className="workbench">
      <iframe
        title="Earshot"
        src={`?${appQuery.toString()}`}
        onLoad={(event) => waitForPreview(event.currentTarget.contentWindow!)}
      />
      <aside>{preview && <DevPanel {...preview} />}</aside>
    </main>
  )
}

export function startWorkbench(container: HTMLElement): void {
  createRoot(container).render(<Workbench />)
}
