import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { useAnnouncement } from './useAnnounce'

export type FieldMessageProps = {
  /** Announced when it appears. */
  error?: string | null
  /** Stands below the field while there is no error. */
  hint?: string
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error)
  if (!error && !hint) return null

  return (
    <View style={styles.message}>
      {error ? <Icon icon={CircleAlert} color="danger" size={18} /> : null}
      <AppText variant="caption" color={error ? 'danger' : 'textSecondary'} style={styles.text}>
        {error || hint}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
})
