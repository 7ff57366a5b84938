import { trigger } from 'react-native-haptic-feedback'

import type { Haptics } from '../haptics'

const FEEDBACK_TYPES = { control: 'impactLight', reorder: 'selection' } as const

export function createHaptics(): Haptics {
  return { trigger: (intent) => trigger(FEEDBACK_TYPES[intent]) }
}
