import { useNavigation } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'

import { AppText, BottomSheet, Button, useCloseSheet } from '@/components'
import { listLargeBacklogs } from '@/features/sources/largeBacklogs'
import { hasChanges } from '@/features/sources/selectionDraft'
import type { SourceChoice } from '@/features/sources/types'
import { useAccountServices } from '@/services/ServicesContext'
import { useIsLargeText } from '@/theme'

import { TelegramSwitches } from '../modes/TelegramSwitches'
import { BacklogOffer } from './BacklogOffer'

/** In a lower window, the consent switches would leave the list too little room. */
const INLINE_CONSENT_MIN_HEIGHT = 640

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
  const navigation = useNavigation()
  const { sources } = useAccountServices()
  const { selected, hasSaved } = useStore(sources.state)
  const { height } = useWindowDimensions()
  const isLargeText = useIsLargeText()
  const [openSheet, setOpenSheet] = useState<'consent' | 'backlog' | 'unsaved' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const isChanged = hasChanges(choices, selected)
  const backlogs = listLargeBacklogs(choices, sources)
  const hasRoom = height >= INLINE_CONSENT_MIN_HEIGHT && !isLargeText && !isSearching
  const needsConsentSheet = !hasSaved && !hasRoom

  useEffect(() => {
    return navigation.addListener('blur', () => {
      // Save changes the store and navigates before this component renders again.
      if (hasChanges(choices, sources.state.getState().selected)) setOpenSheet('unsaved')
    })
  }, [choices, navigation, sources])

  function commitChoices(): void {
    sources.save(choices)
    onFinish()
    if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Player' })
  }

  function saveChoices(): void {
    if (backlogs.length > 0) setOpenSheet('backlog')
    else commitChoices()
  }

  return (
    <>
      {!hasSaved && hasRoom && isChanged && <TelegramSwitches />}
      <Button
        label={t(needsConsentSheet ? 'signIn.continue' : 'common.save')}
        isDisabled={!hasSaved && !isChanged}
        onPress={needsConsentSheet ? () => setOpenSheet('consent') : saveChoices}
      />
      <BottomSheet
        isVisible={openSheet === 'consent'}
        title={t('sources.consent.title')}
        onClose={closeSheet}
      >
        <TelegramSwitches />
        <SheetButton label={t('common.save')} onPress={saveChoices} />
      </BottomSheet>
      <BottomSheet
        isVisible={openSheet === 'backlog'}
        title={t('sources.backlog.title')}
        onClose={closeSheet}
      >
        <BacklogOffer backlogs={backlogs} onDone={commitChoices} />
      </BottomSheet>
      <BottomSheet
        isVisible={openSheet === 'unsaved'}
        title={t('sources.unsaved.title')}
        onClose={closeSheet}
      >
        <AppText color="textSecondary">{t('sources.unsaved.message')}</AppText>
        {!hasSaved && <TelegramSwitches />}
        <SheetButton label={t('common.save')} onPress={saveChoices} />
        <SheetButton label={t('common.discard.confirm')} variant="plain" onPress={onFinish} />
      </BottomSheet>
    </>
  )
}

type SheetButtonProps = { label: string; variant?: 'plain'; onPress(): void }

function SheetButton({ onPress, ...buttonProps }: SheetButtonProps): ReactElement {
  const closeSheet = useCloseSheet()
  return <Button {...buttonProps} onPress={() => closeSheet(onPress)} />
}
