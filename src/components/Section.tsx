import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/theme'

import { AppText } from './AppText'

type SectionHeaderProps = {
  title: string
  /** Replaces the title and `detail` for screen readers. */
  spokenTitle?: string
  detail?: string
}

export function SectionHeader({ title, spokenTitle, detail }: SectionHeaderProps): ReactElement {
  return (
    <View accessible role="heading" aria-label={spokenTitle} style={styles.header}>
      <AppText variant="label" weight="semiBold" color="textSecondary" style={styles.text}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  )
}

type SectionProps = { title?: string; note?: string; children: ReactNode }

/** A titled group in a scrolling screen or a sheet, with an optional note below it. */
export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View style={title ? styles.titledSection : undefined}>
      {title && <SectionHeader title={title} />}
      <View style={styles.content}>{children}</View>
      {note && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
  },
  text: { flexShrink: 1 },
  // The header's own padding replaces the gap that the screen puts between its children.
  titledSection: { marginTop: -SPACING.md },
  content: { gap: SPACING.md },
  note: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
})
