import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { Avatar } from '@/components'
import { useAccountServices } from '@/services/ServicesContext'

type SourceAvatarProps = {
  chatId: number
  title: string
  size?: number
}

/** A chat's photo, or its initials while there is none. */
export function SourceAvatar({ chatId, title, size }: SourceAvatarProps): ReactElement {
  const { sources, avatars } = useAccountServices()
  const source = sources.get(chatId)
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- The two ids identify the photo.
  const { data: uri } = useQuery({
    queryKey: ['avatar', chatId, source?.photoId],
    queryFn: () => (source ? avatars.getUri(source) : null),
    enabled: Boolean(source?.photoId),
    // A null result means that the download failed, so the next mount tries again.
    staleTime: (query) => (query.state.data ? Infinity : 0),
  })
  return <Avatar id={chatId} name={title} uri={uri} size={size} />
}
