import { useMutation } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { ApiError, getErrorCode, type ApiErrorCode } from '@/api/ApiError'
import { getDeadlineKey, type SignInOperation } from '@/features/auth/types'
import { useServices } from '@/services/ServicesContext'

import { useCountdown } from './useCountdown'

export interface SignInRequest<Input> {
  send(input: Input): void
  reset(): void
  isPending: boolean
  isSuccess: boolean
  /** Null for a refusal with a deadline, which `waitSec` reports. */
  errorCode: ApiErrorCode | null
  /** The time left of a flood wait, or 0. */
  waitSec: number
}

/** Tracks one sign-in request for `phone`, and counts down its flood wait. */
export function useSignInRequest<Input = void>(
  operation: SignInOperation,
  phone: string | null,
  sendRequest: (input: Input) => Promise<void>
): SignInRequest<Input> {
  const { auth } = useServices()
  const deadlineMs = useStore(auth.state, ({ retryDeadlines }) =>
    phone ? retryDeadlines[getDeadlineKey(operation, phone)] : undefined
  )
  // The input can be a password, so the mutation cache must not keep it.
  const { mutate, reset, isPending, isSuccess, error } = useMutation({
    mutationFn: (input: Input) => sendRequest(input),
    gcTime: 0,
  })
  const hasDeadline = error instanceof ApiError && error.retryAtMs !== null
  const waitSec = useCountdown(deadlineMs ?? 0)

  return {
    send: (input) => {
      if (!isPending && waitSec === 0) mutate(input)
    },
    reset: () => {
      if (!isPending) reset()
    },
    isPending,
    isSuccess,
    errorCode: error && !hasDeadline ? getErrorCode(error) : null,
    waitSec,
  }
}
