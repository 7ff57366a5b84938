import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/theme'

import { BottomSheet, useCloseSheet, type SheetProps } from './BottomSheet'
import { Button } from './Button'
import { SheetMessage } from './SheetMessage'

type ConfirmButtonsProps = {
  confirmLabel: string
  cancelLabel?: string
  /** Called after the sheet has closed. */
  onConfirm(): void
}

type ConfirmSheetProps = SheetProps &
  ConfirmButtonsProps & {
    /** Says what will be lost. */
    message: string
  }

export function ConfirmSheet({
  isVisible,
  title,
  onClose,
  message,
  ...buttonProps
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <SheetMessage>{message}</SheetMessage>
      <ConfirmButtons {...buttonProps} />
    </BottomSheet>
  )
}

function ConfirmButtons({
  confirmLabel,
  cancelLabel,
  onConfirm,
}: ConfirmButtonsProps): ReactElement {
  const { t } = useTranslation()
  const closeSheet = useCloseSheet()
  return (
    <View style={styles.buttons}>
      <Button label={confirmLabel} variant="danger" onPress={() => closeSheet(onConfirm)} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={closeSheet} />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
})
