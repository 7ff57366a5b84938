import type { TFunction } from 'i18next'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'

import type { MenuItem } from '@/components'

export type SourceSheet = 'menu' | 'language' | 'autoReact'

/** The identity of each function is stable, so that a change re-renders only the rows it affects. */
export interface RowActions {
  toggle(chatId: number): void
  move(chatId: number, index: number): void
  openSheet(chatId: number, sheet: SourceSheet): void
}

export interface PlayPosition {
  index: number
  isLast: boolean
}

export function listMoveItems(
  t: TFunction,
  { index, isLast }: PlayPosition,
  moveTo: (index: number) => void
): MenuItem[] {
  const earlierItems = [
    { label: t('sources.moveUp'), icon: ArrowUp, onPress: () => moveTo(index - 1) },
    { label: t('sources.moveFirst'), icon: ArrowUpToLine, onPress: () => moveTo(0) },
  ]
  const laterItems = [
    { label: t('sources.moveDown'), icon: ArrowDown, onPress: () => moveTo(index + 1) },
    { label: t('sources.moveLast'), icon: ArrowDownToLine, onPress: () => moveTo(Infinity) },
  ]
  return [...(index > 0 ? earlierItems : []), ...(isLast ? [] : laterItems)]
}
