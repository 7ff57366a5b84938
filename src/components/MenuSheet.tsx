import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import { BottomSheet, useCloseSheet, type SheetProps } from './BottomSheet'
import { Card } from './Card'
import { Row } from './Row'
import type { Action } from './Touchable'

/** Also valid as an entry of a row's `actions`, so one list serves the menu and screen readers. */
export interface MenuItem extends Action {
  icon?: LucideIcon
  value?: string
  isDanger?: boolean
}

type MenuSheetProps = SheetProps & {
  /** An item's `onPress` is called after the sheet has closed. */
  items: readonly MenuItem[]
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <Card>
        {items.map((item) => (
          <MenuRow key={item.label} {...item} />
        ))}
      </Card>
    </BottomSheet>
  )
}

function MenuRow({ label, onPress, ...rowProps }: MenuItem): ReactElement {
  const closeSheet = useCloseSheet()
  return <Row {...rowProps} title={label} onPress={() => closeSheet(onPress)} />
}
