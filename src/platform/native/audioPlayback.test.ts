import { createAudioApi } from '../../../test/native/audioApi'
import { setUpPhone } from '../../../test/native/phone'
import type * as Output from './audioOutput'
import type * as Adapter from './audioPlayback'

// The library's audio engine is one C++ implementation for both systems.
function setUp() {
  const audioApi = createAudioApi()
  setUpPhone('android', { AudioAPIModule: audioApi.module })
  const { createAudioOutput, SAMPLE_RATE_HZ } = jest.requireActual<typeof Output>('./audioOutput')
  const output = createAudioOutput()
  const playback = jest.requireActual<typeof Adapter>('./audioPlayback').createAudioPlayback(output)

  /** Plays a range of a clip whose samples are 10, 11, 12, 13 and 14. */
  async function play(startIndex: number, endIndex: number) {
    const clip = await playback.decode(Uint8Array.of(10, 11, 12, 13, 14))
    await output.start()
    const onEnded = jest.fn()
    const handle = clip.play({
      startSec: startIndex / SAMPLE_RATE_HZ,
      endSec: endIndex / SAMPLE_RATE_HZ,
      volume: 0.8,
      onEnded,
    })
    const context = audioApi.contexts[0]!
    return { handle, onEnded, context, sourceNode: context.sourceNodes[0]! }
  }

  return { ...audioApi, playback, play }
}

test('decoding reads only the given bytes of a larger buffer', async () => {
  const { playback } = setUp()

  const clip = await playback.decode(Uint8Array.of(1, 2, 3, 4).subarray(1, 3))

  expect([...clip.samples]).toEqual([2, 3])
})

test('decoding needs no audio stream', async () => {
  const { playback, contexts } = setUp()

  await playback.decode(Uint8Array.of(1))

  expect(contexts).toEqual([])
})

test('bytes that are not audio are rejected', async () => {
  const { playback, decodeWithMemoryBlock } = setUp()
  decodeWithMemoryBlock.mockRejectedValue(new Error('Failed to decode any frames'))

  await expect(playback.decode(Uint8Array.of(1))).rejects.toThrow('Failed to decode')
})

test('a range plays as a buffer of its own, with no stop time on the context clock', async () => {
  const { sourceNode } = await setUp().play(1, 4)

  expect([...sourceNode.setBuffer.mock.calls[0]![0].getChannelData()]).toEqual([11, 12, 13])
  expect(sourceNode.start).toHaveBeenCalledWith(0, 0, undefined)
})

test.each([
  ['a range', 1, 4],
  ['an empty range', 5, 5],
])('the end of %s is reported once', async (_name, startIndex, endIndex) => {
  const { play, endSource } = setUp()
  const { sourceNode, onEnded } = await play(startIndex, endIndex)

  endSource(sourceNode)
  endSource(sourceNode)

  expect(onEnded).toHaveBeenCalledTimes(1)
})

test('the end that stopping causes is not reported', async () => {
  const { play, endSource } = setUp()
  const { handle, sourceNode, onEnded } = await play(0, 5)

  handle.stop()
  endSource(sourceNode)

  expect(sourceNode.stop).toHaveBeenCalled()
  expect(onEnded).not.toHaveBeenCalled()
})

test('the volume can change during playback', async () => {
  const { handle, context } = await setUp().play(0, 5)
  expect(context.gainParam.value).toBe(0.8)

  handle.setVolume(0.3)

  expect(context.gainParam.value).toBe(0.3)
})
