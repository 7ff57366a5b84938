import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import type { Post } from '@/api/generated'
import { SPACING } from '@/theme'

import { ChatProgress } from './ChatProgress'
import { usePlayerLayout } from './layout'
import { SettingChips } from './SettingChips'
import { TransportControls } from './TransportControls'

const CONTROL_COLUMN_WIDTH = 320

type PlayerFrameProps = { post: Post | null; children: ReactNode }

/** Places the controls below `children`, or beside them in landscape. */
export function PlayerFrame({ post, children }: PlayerFrameProps): ReactElement {
  const { isSideBySide, isCompact } = usePlayerLayout()

  return (
    <View style={[styles.fill, isSideBySide && styles.row]}>
      <View style={styles.fill}>{children}</View>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.controls, isSideBySide && styles.controlColumn]}
        contentContainerStyle={[styles.controlList, isCompact && styles.compactControlList]}
      >
        {post && <ChatProgress post={post} />}
        <TransportControls hasPost={post !== null} />
        <SettingChips />
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  controls: { flexGrow: 0 },
  controlColumn: { width: CONTROL_COLUMN_WIDTH },
  controlList: { flexGrow: 1, gap: SPACING.md, justifyContent: 'center', paddingBottom: 14 },
  compactControlList: { gap: SPACING.sm, paddingBottom: SPACING.sm },
})
