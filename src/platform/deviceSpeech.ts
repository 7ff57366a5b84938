export interface DeviceVoice {
  id: string
  name: string
  /** BCP-47 tag. */
  language: string
  /** Null on Android, which does not report it. */
  gender: 'male' | 'female' | 'neutral' | null
  quality: number
  requiresNetwork: boolean
}

export interface Utterance {
  text: string
  /** BCP-47 tag; selects the voice when `voiceId` is null. */
  language: string
  voiceId: string | null
  /** Multiplier, 0.5 to 2. */
  rate: number
  /** -10 to 10; 0 is the voice's own pitch. */
  pitch: number
  /** 0 to 1. */
  volume: number
}

export interface UtteranceListener {
  onStart(): void
  /** `start` and `end` are UTF-16 offsets in the utterance's text. Not every engine reports them. */
  onWord(start: number, end: number): void
  onFinish(): void
  /** The engine failed, or something other than `stop` cancelled the utterance. */
  onError(): void
}

/** The phone's text-to-speech engine. It speaks one utterance at a time. */
export interface DeviceSpeech {
  /** Resolves to the installed voices. */
  listVoices(): Promise<DeviceVoice[]>
  /** Replaces the current utterance. A stopped or replaced utterance reports nothing further. */
  speak(utterance: Utterance, listener: UtteranceListener): void
  stop(): void
  /** Opens the system screen from which the user can install voices. */
  openVoiceInstaller(): Promise<void>
}
