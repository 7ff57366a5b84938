import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import Headphones from 'lucide-react-native/icons/headphones'
import History from 'lucide-react-native/icons/history'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, useWindowDimensions, View, type ViewProps } from 'react-native'

import { AppText, Icon, Touchable } from '@/components'
import { usePlayerState } from '@/screens/player/usePlayerState'
import { ChatTheme, createThemedStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme'

import { Dock } from './Dock'
import type { TabParamList } from './types'

type TabName = keyof TabParamList

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Player: Headphones,
  Sources: RadioTower,
  History,
  Stats: ChartNoAxesColumn,
  Settings,
}

/** iOS has no trait for `tablist`; VoiceOver says "tab, 1 of 5" only inside a `tabbar`. */
const TAB_LIST_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' }

const LABEL_FONT_SIZE = 11
/** The bar's width at which the longest labels fit at `LABEL_FONT_SIZE`. */
const LABELS_MIN_WIDTH = 340
/** Below this window height, as in landscape, a label stands beside its icon. */
const STACKED_MIN_HEIGHT = 480

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const isOnPlayer = state.routes[state.index]?.name === 'Player'
  const chatId = usePlayerState(({ post }) => (isOnPlayer && post ? post.chatId : null))

  function selectTab({ key, name }: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
    navigation.navigate(name)
  }

  return (
    <View>
      <Dock hasMiniPlayer={!isOnPlayer} />
      <View
        style={[
          styles.bar,
          { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <ChatTheme chatId={chatId}>
          <View {...TAB_LIST_ROLE} style={styles.tabs}>
            {state.routes.map((route, index) => (
              <TabButton
                key={route.key}
                name={route.name as TabName}
                isSelected={index === state.index}
                onPress={() => selectTab(route)}
              />
            ))}
          </View>
        </ChatTheme>
      </View>
    </View>
  )
}

type TabButtonProps = { name: TabName; isSelected: boolean; onPress(): void }

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { width, height } = useWindowDimensions()
  const isInline = height < STACKED_MIN_HEIGHT && width > height
  const label = t(`common.tabs.${name}`)
  const color = isSelected ? 'primaryText' : 'textSecondary'
  const maxFontScale = isInline
    ? 1.1
    : Math.max(1, Math.min(width, MAX_CONTENT_WIDTH) / LABELS_MIN_WIDTH)

  return (
    <Touchable
      role="tab"
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tab, isInline && styles.inlineTab]}
    >
      <View style={[styles.pill, isInline && styles.inlinePill, isSelected && styles.selectedPill]}>
        <Icon icon={TAB_ICONS[name]} color={color} size={22} />
      </View>
      <AppText
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderColor: colors.border, borderTopWidth: 1 },
  tabs: { alignSelf: 'center', flexDirection: 'row', maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  // A tab is as wide as its label needs, so that no label is cut on a narrow phone.
  tab: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: 1,
    paddingVertical: 6,
  },
  inlineTab: { flexDirection: 'row', gap: SPACING.xs, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    height: 30,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 56,
  },
  inlinePill: { width: 40 },
  selectedPill: { backgroundColor: colors.primarySubtle },
  label: { fontSize: LABEL_FONT_SIZE, letterSpacing: -0.1, lineHeight: 16 },
}))
