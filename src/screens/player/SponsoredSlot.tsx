import { useContext, useEffect, useRef, useState, type ReactElement, type RefObject } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { useStore } from 'zustand'

import { ScreenFocusContext } from '@/components'
import { SponsoredCard } from '@/screens/sponsored/SponsoredCard'
import { useServices } from '@/services/ServicesContext'

const VISIBILITY_CHECK_INTERVAL_MS = 500

type SponsoredSlotProps = {
  chatId: number
  /** The frame of the scroll view that holds the slot. */
  viewportRef: RefObject<View | null>
  style?: StyleProp<ViewStyle>
}

/** Tells the card when its end is in view, by which time all of its text has been on screen. */
export function SponsoredSlot({ chatId, viewportRef, style }: SponsoredSlotProps): ReactElement {
  const { appState } = useServices().platform.system
  const isForeground = useStore(appState, (state) => state.isForeground)
  const isScreenVisible = useContext(ScreenFocusContext) && isForeground
  const cardRef = useRef<View>(null)
  const [isInViewport, setIsInViewport] = useState(false)

  useEffect(() => {
    if (!isScreenVisible) return
    function measureCard(): void {
      viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
        cardRef.current?.measureInWindow((_cardX, cardTop, _cardWidth, cardHeight) => {
          setIsInViewport(cardHeight > 0 && cardTop + cardHeight <= viewportTop + viewportHeight)
        })
      })
    }
    const timer = setInterval(measureCard, VISIBILITY_CHECK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isScreenVisible, viewportRef])

  return (
    <View style={style}>
      <View ref={cardRef} collapsable={false}>
        <SponsoredCard chatId={chatId} isOnScreen={isScreenVisible && isInViewport} />
      </View>
    </View>
  )
}
