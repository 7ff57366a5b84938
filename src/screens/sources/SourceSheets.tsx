import Languages from 'lucide-react-native/icons/languages'
import ThumbsUp from 'lucide-react-native/icons/thumbs-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { MenuSheet, OptionSheet, type Option } from '@/components'
import { getChoice, overrideSource, type SelectionDraft } from '@/features/sources/selectionDraft'
import languageNames from '@/i18n/locales/en/languages.json'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { listMoveItems } from './rowActions'
import type { OpenSheet, SelectionEditor } from './useSelectionEditor'

/** Without the codes that only repeat another language: `no` is `nb`, and `tl` is `fil`. */
const LANGUAGES = Object.keys(languageNames).filter((code) => code !== 'no' && code !== 'tl')

type SourceSheetsProps = {
  openSheet: OpenSheet | null
  draft: SelectionDraft
  editor: SelectionEditor
}

/** The menu of a selected source, and the pickers that it opens. */
export function SourceSheets({ openSheet, draft, editor }: SourceSheetsProps): ReactElement {
  const { t, i18n } = useTranslation()
  const { formatLanguage } = useFormatter()
  const { sources } = useAccountServices()
  const isDefaultOn = useStore(useServices().modeSettings, (settings) => settings.autoReact)
  const chatId = openSheet?.chatId ?? 0
  const source = sources.get(chatId)
  const { language = null, autoReact = null } = source ? getChoice(draft, source) : {}
  const index = draft.selectedIds.indexOf(chatId)
  const position = { index, isLast: index === draft.selectedIds.length - 1 }

  const reactionOptions: Option<boolean | null>[] = [
    { value: null, label: t(`sources.autoReact.${isDefaultOn ? 'defaultOn' : 'defaultOff'}`) },
    { value: true, label: t('sources.autoReact.always') },
    { value: false, label: t('sources.autoReact.never') },
  ]

  function listLanguageOptions(): Option<string | null>[] {
    const collator = new Intl.Collator(i18n.language)
    const options = LANGUAGES.map((value) => ({ value, label: formatLanguage(value) }))
    options.sort((first, second) => collator.compare(first.label, second.label))
    return [{ value: null, label: t('sources.language.automatic') }, ...options]
  }

  return (
    <>
      <MenuSheet
        isVisible={openSheet?.sheet === 'menu'}
        title={source?.title ?? ''}
        onClose={editor.closeSheet}
        items={[
          ...listMoveItems(t, position, (nextIndex) => editor.move(chatId, nextIndex)),
          {
            label: t('sources.language.title'),
            icon: Languages,
            value: language ? formatLanguage(language) : t('sources.language.automatic'),
            onPress: () => editor.openSheet(chatId, 'language'),
          },
          {
            label: t('modes.autoReact'),
            icon: ThumbsUp,
            value: reactionOptions.find((option) => option.value === autoReact)?.label,
            onPress: () => editor.openSheet(chatId, 'autoReact'),
          },
        ]}
      />
      <OptionSheet
        isVisible={openSheet?.sheet === 'language'}
        title={t('sources.language.title')}
        onClose={editor.closeSheet}
        options={openSheet?.sheet === 'language' ? listLanguageOptions() : []}
        value={language}
        onSelect={(value) =>
          editor.updateDraft((current) => overrideSource(current, chatId, { language: value }))
        }
      />
      <OptionSheet
        isVisible={openSheet?.sheet === 'autoReact'}
        title={t('modes.autoReact')}
        onClose={editor.closeSheet}
        options={reactionOptions}
        value={autoReact}
        onSelect={(value) =>
          editor.updateDraft((current) => overrideSource(current, chatId, { autoReact: value }))
        }
      />
    </>
  )
}
