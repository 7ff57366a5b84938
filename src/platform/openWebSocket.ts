import type { Socket, SocketListener } from './network'

/** Opens a `Socket` on the global `WebSocket`. Binary frames are ignored. */
export function openWebSocket(url: string, listener: SocketListener): Socket {
  const socket = new WebSocket(url)

  function removeHandlers(): void {
    socket.onopen = null
    socket.onmessage = null
    socket.onclose = null
  }

  socket.onopen = () => listener.onOpen()
  socket.onmessage = (event) => {
    if (typeof event.data === 'string') listener.onMessage(event.data)
  }
  // A failure raises `error` and then `close`, so `close` covers both.
  socket.onclose = () => {
    removeHandlers()
    listener.onClose()
  }

  return {
    send: (text) => socket.send(text),
    close() {
      removeHandlers()
      socket.close()
    },
  }
}
