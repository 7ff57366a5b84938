import * as Sentry from '@sentry/react-native'

import type { CrashReporter } from '../crashReporter'

/** The SDK's names for the release bundles. */
const BUNDLE_FILENAMES = ['app:///index.android.bundle', 'app:///main.jsbundle']
const ERROR_TYPE = /^[A-Za-z]*(Error|Exception|Rejection)$/

/** Reports uncaught errors too. Without a DSN the SDK is never started. */
export function createCrashReporter(dsn: string | null): CrashReporter {
  if (dsn === null) return { reportError: () => undefined }

  Sentry.init({
    dsn,
    beforeSend: rebuildEvent,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs hold console arguments, request URLs and accessibility labels.
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'Breadcrumbs'),
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableUserInteractionBreadcrumbs: false,
    // The native SDKs send these events without `beforeSend`. The stores report native crashes.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  })
  return { reportError: (error) => void Sentry.captureException(error) }
}

/** Copies only the fields that cannot hold a user's data; no pattern can recognise post text. */
function rebuildEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { os, device } = event.contexts ?? {}
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(rebuildException) },
  }
}

function rebuildException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  // A stack starts with the error's message, and the SDK parses a line with a link as a frame.
  const frames = stacktrace?.frames
    ?.filter(({ filename }) => filename && BUNDLE_FILENAMES.includes(filename))
    .map((frame) => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }))
  return {
    type: type && ERROR_TYPE.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames?.length ? { frames } : undefined,
  }
}
