import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useServices } from '@/services/ServicesContext'

export interface NotificationPermission {
  isRefused: boolean
  request(): void
}

export function useNotificationPermission(): NotificationPermission {
  const { notifier, system } = useServices().platform
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ['hasNotificationPermission'],
    queryFn: notifier.hasPermission,
  })
  const { mutate, isPending } = useMutation({
    mutationFn: notifier.requestPermission,
    onSettled: () => refetch(),
  })

  // The user grants it in the system's settings, and then returns to the app.
  useEffect(
    () => system.appState.subscribe(({ isForeground }) => isForeground && void refetch()),
    [refetch, system]
  )

  return { isRefused: hasPermission === false && !isPending, request: () => mutate() }
}
