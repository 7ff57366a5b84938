import type { ReactElement } from 'react'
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

  return (
    <>
      <ChatHeader post={post} />
      <ScrollView alwaysBounceVertical={false} style={styles.banners}>
        <PlayerBanners />
      </ScrollView>
      <PostByline post={post} />
      <PostText key={getPostKey(post)} post={post} segments={segments} />
    </>
  )
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, marginTop: SPACING.sm, maxHeight: '40%' },
})
