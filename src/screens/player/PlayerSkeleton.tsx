import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Skeleton, SkeletonBlock } from '@/components'
import { RADIUS, SPACING } from '@/theme'

const LINE_WIDTHS = ['92%', '100%', '84%', '96%', '88%', '58%'] as const

export function PlayerSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.content}>
        <View style={styles.header}>
          <SkeletonBlock width={48} height={48} radius={RADIUS.round} />
          <View style={styles.titles}>
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="75%" />
          </View>
        </View>
        {LINE_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={20} />
        ))}
      </View>
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.xl },
  titles: { flex: 1, gap: SPACING.sm },
})
