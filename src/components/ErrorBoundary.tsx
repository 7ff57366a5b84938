import { Component, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ErrorState } from './ErrorState'
import { Screen } from './Screen'

type ErrorBoundaryProps = { onError(error: unknown): void; children: ReactNode }
type ErrorBoundaryState = { hasFailed: boolean }

/** Replaces a tree that fails to render with an error screen; its retry mounts the tree again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true }
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error)
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return <CrashScreen onRetry={() => this.setState({ hasFailed: false })} />
  }
}

function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <ErrorState message={t('common.crashMessage')} onRetry={onRetry} />
    </Screen>
  )
}
