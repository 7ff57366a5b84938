import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '@/theme'

import { AppText } from './AppText'

type SheetMessageProps = { children: string }

/** The opening paragraph of a sheet, aligned with its title. */
export function SheetMessage({ children }: SheetMessageProps): ReactElement {
  return (
    <AppText color="textSecondary" style={styles.message}>
      {children}
    </AppText>
  )
}

const styles = StyleSheet.create({
  message: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
})
