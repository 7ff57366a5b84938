import type { AppProcess } from './appProcess'

export interface Sound {
  /** Null for a cloud voice, whose audio does not reveal its text. */
  text: string | null
  startMs: number
}

export interface SoundListener {
  onStart(sound: Sound): void
  /** Called before the app learns of the end. */
  onEnd(sound: Sound, isComplete: boolean): void
}

/** Reports what the phone's loudspeaker would play, from both engines. */
export function monitorSounds({ platform }: AppProcess, listener: SoundListener): void {
  const { clock, deviceSpeech, audioPlayback } = platform
  const { speak, stop } = deviceSpeech
  const { decode } = audioPlayback
  let endUtterance: ((isComplete: boolean) => void) | null = null

  function startSound(text: string | null): (isComplete: boolean) => void {
    const sound = { text, startMs: clock.getMonotonicMs() }
    let hasEnded = false
    listener.onStart(sound)
    return (isComplete) => {
      if (!hasEnded) listener.onEnd(sound, isComplete)
      hasEnded = true
    }
  }

  deviceSpeech.speak = (utterance, utteranceListener) => {
    endUtterance?.(false)
    speak(utterance, {
      ...utteranceListener,
      onStart() {
        endUtterance = startSound(utterance.text)
        utteranceListener.onStart()
      },
      onFinish() {
        endUtterance?.(true)
        utteranceListener.onFinish()
      },
    })
  }

  deviceSpeech.stop = () => {
    endUtterance?.(false)
    stop()
  }

  audioPlayback.decode = async (bytes) => {
    const clip = await decode(bytes)
    return {
      ...clip,
      play(options) {
        const endSound = startSound(null)
        const playback = clip.play({
          ...options,
          onEnded() {
            endSound(true)
            options.onEnded()
          },
        })
        return {
          ...playback,
          stop() {
            endSound(false)
            playback.stop()
          },
        }
      },
    }
  }
}
