import { AudioContext } from 'react-native-audio-api'

/**
 * The cloud voices' own rate. It is fixed, so that a decoded clip plays in any later context;
 * the system resamples the output.
 */
export const SAMPLE_RATE_HZ = 24_000

/**
 * The app's one audio stream. It also runs, silently, during device speech: Android sends headset
 * keys to the app that last played audio, and iOS suspends an app that plays none.
 */
export interface AudioOutput {
  /** Null before `start` and after `close`. */
  getContext(): AudioContext | null
  start(): Promise<void>
  suspend(): Promise<void>
  close(): Promise<void>
}

export function createAudioOutput(): AudioOutput {
  let context: AudioContext | null = null

  async function close(): Promise<void> {
    const closingContext = context
    context = null
    await closingContext?.close()
  }

  async function start(): Promise<void> {
    if (context) {
      try {
        return await context.resume()
      } catch {
        // Android cannot restart a stream whose device was unplugged while it was suspended.
        await close()
      }
    }
    context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ })
    await context.resume()
  }

  return {
    getContext: () => context,
    start,
    async suspend() {
      await context?.suspend()
    },
    close,
  }
}
