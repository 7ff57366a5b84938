import { useDeferredValue, useMemo, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import type { Post } from '@/api/generated'
import { getPostKey } from '@/features/posts/types'
import { SPACING } from '@/theme'

import { ChatHeader } from './ChatHeader'
import { PlayerBanners } from './PlayerBanners'
import { PostByline } from './PostByline'
import { PostText } from './PostText'
import { usePlayerState } from './usePlayerState'

type LoadedPostProps = { post: Post }

export function LoadedPost({ post }: LoadedPostProps): ReactElement {
  const segments = usePlayerState((state) => state.segments)
  // Laying out the text is the costliest part of a new post, so it gets a task of its own.
  const textProps = useDeferredValue(useMemo(() => ({ post, segments }), [post, segments]))

  return (
    <>
      <ChatHeader post={post} />
      <ScrollView alwaysBounceVertical={false} style={styles.banners}>
        <PlayerBanners />
      </ScrollView>
      <PostByline post={post} />
      <PostText key={getPostKey(textProps.post)} {...textProps} />
    </>
  )
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, marginTop: SPACING.sm, maxHeight: '40%' },
})
