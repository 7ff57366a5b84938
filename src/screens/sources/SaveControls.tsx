import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { BottomSheet, Button, SectionHeader, SheetMessage, useCloseSheet } from '@/components'
import { listLargeBacklogs } from '@/features/sources/largeBacklogs'
import { hasChanges } from '@/features/sources/selectionDraft'
import type { SourceChoice } from '@/features/sources/types'
import { useAccountServices } from '@/services/ServicesContext'
import { createThemedStyles, SPACING, useIsLargeText } from '@/theme'

import { TelegramSwitches } from '../modes/TelegramSwitches'
import { useScreenStore } from '../shared/useScreenStore'
import { BacklogOffer } from './BacklogOffer'
import { useLeaveGuard, type TabName } from './useLeaveGuard'

/** In a lower window, the consent switches would leave the list too little room. */
const INLINE_CONSENT_MIN_HEIGHT = 700

interface SaveStep {
  sheet: 'consent' | 'backlog' | 'unsaved'
  nextTab: TabName
}

type SaveControlsProps = {
  choices: readonly SourceChoice[]
  /** The keyboard is probably open. */
  isSearching: boolean
  /** The draft was saved or discarded. */
  onFinish(): void
}

/** The Save button with the steps around it: consent, the backlog offer and unsaved changes. */
export function SaveControls({ choices, isSearching, onFinish }: SaveControlsProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { sources } = useAccountServices()
  const { selected, hasSaved } = useScreenStore(sources.state, (state) => state)
  const { height } = useWindowDimensions()
  const isLargeText = useIsLargeText()
  const [step, setStep] = useState<SaveStep | null>(null)
  const closeSheet = (): void => setStep(null)
  const destination = step?.nextTab ?? 'Player'
  const isChanged = hasChanges(choices, selected)
  const backlogs = listLargeBacklogs(choices, sources)
  const hasRoom = height >= INLINE_CONSENT_MIN_HEIGHT && !isLargeText && !isSearching
  const needsConsentSheet = !hasSaved && !hasRoom

  const leaveTo = useLeaveGuard(isChanged, (tab) => setStep({ sheet: 'unsaved', nextTab: tab }))

  function finishEditing(nextTab: TabName): void {
    onFinish()
    leaveTo(nextTab)
  }

  function commitChoices(nextTab: TabName): void {
    sources.save(choices)
    finishEditing(nextTab)
  }

  function saveChoices(nextTab: TabName): void {
    if (backlogs.length > 0) setStep({ sheet: 'backlog', nextTab })
    else commitChoices(nextTab)
  }

  function startSave(): void {
    if (needsConsentSheet) setStep({ sheet: 'consent', nextTab: 'Player' })
    else saveChoices('Player')
  }

  return (
    <>
      {!hasSaved && hasRoom && isChanged && (
        <View style={styles.consent}>
          <SectionHeader title={t('sources.consent.title')} />
          <TelegramSwitches />
        </View>
      )}
      <Button
        label={t(needsConsentSheet ? 'signIn.continue' : 'common.save')}
        isDisabled={!hasSaved && !isChanged}
        onPress={startSave}
      />
      <BottomSheet
        isVisible={step?.sheet === 'consent'}
        title={t('sources.consent.title')}
        onClose={closeSheet}
      >
        <TelegramSwitches />
        <SheetButton label={t('common.save')} onPress={() => saveChoices(destination)} />
      </BottomSheet>
      <BottomSheet
        isVisible={step?.sheet === 'backlog'}
        title={t('sources.backlog.title')}
        onClose={closeSheet}
      >
        <BacklogOffer backlogs={backlogs} onDone={() => commitChoices(destination)} />
      </BottomSheet>
      <BottomSheet
        isVisible={step?.sheet === 'unsaved'}
        title={t('sources.unsaved.title')}
        onClose={closeSheet}
      >
        <SheetMessage>{t('sources.unsaved.message')}</SheetMessage>
        {!hasSaved && <TelegramSwitches />}
        <SheetButton label={t('common.save')} onPress={() => saveChoices(destination)} />
        <SheetButton
          label={t('common.discard.confirm')}
          variant="plain"
          onPress={() => finishEditing(destination)}
        />
      </BottomSheet>
    </>
  )
}

type SheetButtonProps = { label: string; variant?: 'plain'; onPress(): void }

function SheetButton({ onPress, ...buttonProps }: SheetButtonProps): ReactElement {
  const closeSheet = useCloseSheet()
  return <Button {...buttonProps} onPress={() => closeSheet(onPress)} />
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margins cancel the footer's padding, so that the divider spans the screen.
  consent: {
    borderColor: colors.border,
    borderTopWidth: 1,
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
}))
