export type HapticIntent = 'control' | 'reorder'

export interface Haptics {
  trigger(intent: HapticIntent): void
}
