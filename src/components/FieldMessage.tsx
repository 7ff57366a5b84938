import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING, useIsLargeText } from '@/theme'

import { AppText } from './AppText'
import { ScrollIntoView } from './FormScrollView'
import { Icon } from './Icon'
import { useAnnouncement } from './useAnnounce'

export type FieldMessageProps = {
  /** Announced and scrolled into view when it appears. */
  error?: string | null
  /** Stands below the field while there is no error. */
  hint?: string
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  const isLargeText = useIsLargeText()
  useAnnouncement(error)
  if (!error && !hint) return null

  const message = (
    <View style={styles.message}>
      {error && !isLargeText ? <Icon icon={CircleAlert} color="danger" size={18} /> : null}
      <AppText variant="caption" color={error ? 'danger' : 'textSecondary'} style={styles.text}>
        {error || hint}
      </AppText>
    </View>
  )
  return error ? <ScrollIntoView>{message}</ScrollIntoView> : message
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
})
