import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import { App } from '@/App'
import type { Platform } from '@/platform/platform'
import type { Services } from '@/services/createServices'

import type { Startup } from './createStartup'
import { StartupFailure } from './StartupFailure'
import { useNativeColorScheme } from './useNativeColorScheme'

type RootProps = {
  platform: Platform
  startup: Startup
}

/** Renders nothing, under the splash screen, until the services have loaded or failed to. */
export function Root({ platform, startup }: RootProps): ReactElement | null {
  const { services, failure } = useStore(startup.state)
  if (services) return <PhoneApp services={services} />
  if (!failure) return null
  return (
    <StartupFailure
      platform={platform}
      canResetSignIn={failure === 'unreadableSessionKey'}
      onRetry={() => void startup.loadServices()}
    />
  )
}

function PhoneApp({ services }: { services: Services }): ReactElement {
  useNativeColorScheme(services)
  return <App services={services} />
}
