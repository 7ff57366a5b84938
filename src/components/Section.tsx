import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/theme'

import { AppText } from './AppText'

type SectionHeaderProps = {
  title: string
  /** Replaces the title and `detail` for screen readers. */
  spokenTitle?: string
  /** Stands before the title, which then takes the body size. */
  leading?: ReactNode
  detail?: string
}

export function SectionHeader({
  title,
  spokenTitle,
  leading,
  detail,
}: SectionHeaderProps): ReactElement {
  return (
    <View accessible role="heading" aria-label={spokenTitle} style={styles.header}>
      {leading}
      <View style={styles.texts}>
        <AppText
          variant={leading ? 'body' : 'label'}
          weight={leading ? 'medium' : 'semiBold'}
          color={leading ? 'text' : 'textSecondary'}
          style={styles.text}
        >
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {detail}
          </AppText>
        )}
      </View>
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
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
  },
  texts: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1 },
  // The header's own padding replaces the gap that the screen puts between its children.
  titledSection: { marginTop: -SPACING.md },
  content: { gap: SPACING.md },
  note: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
})
