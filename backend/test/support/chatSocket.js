/** Emits `message.send`, and resolves with the next acknowledgement or rejects with the next `error` event. */
export function emitMessage(socket, payload) {
  const listeners = {};
  return new Promise((resolve, reject) => {
    listeners['message.ack'] = resolve;
    listeners.error = (error) => reject(Object.assign(new Error(), error));
    listeners.disconnect = (reason) => reject(new Error(`socket disconnected: ${reason}`));
    Object.entries(listeners).forEach(([eventName, listener]) => socket.on(eventName, listener));
    socket.emit('message.send', payload);
  }).finally(() =>
    Object.entries(listeners).forEach(([eventName, listener]) => socket.off(eventName, listener)),
  );
}

/** Returns an array that receives the payload of each later `eventName` event. */
export function recordEvents(socket, eventName) {
  const payloads = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}
