import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { startTransition, useOptimistic, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type StyleProp, type ViewStyle } from 'react-native'

import { createThemedStyles, RADIUS, SPACING, useIsLargeText } from '@/theme'

import { BareInput } from './BareInput'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

type SearchFieldProps = {
  /** Also the placeholder, unless large text leaves room for only one word. */
  label: string
  value: string
  onChangeText(text: string): void
  style?: StyleProp<ViewStyle>
}

/** Shows each keystroke at once, and reports it in a transition, so that results never block it. */
export function SearchField({ label, value, onChangeText, style }: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  const [text, setText] = useOptimistic(value)

  function changeText(nextText: string): void {
    startTransition(() => {
      setText(nextText)
      onChangeText(nextText)
    })
  }

  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('common.search') : label}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon={X}
          iconSize={18}
          variant="quiet"
          onPress={() => changeText('')}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    paddingLeft: 14,
  },
  input: { padding: SPACING.sm + 2 },
}))
