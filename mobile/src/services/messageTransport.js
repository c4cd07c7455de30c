const ACK_TIMEOUT_MS = 8000;

/** Emits `message.send` and resolves with its acknowledgement. Rejects with an error that has a `code`. */
export function emitMessage(socketClient, payload, signal) {
  return new Promise((resolve, reject) => {
    const timeoutTimer = setTimeout(handleTimeout, ACK_TIMEOUT_MS);
    const removeListeners = [
      addReplyListener('message.ack', resolve),
      addReplyListener('error', (error) => reject(Object.assign(new Error(), error))),
      socketClient.addListener('disconnect', handleInterruption),
    ];

    function addReplyListener(eventName, settlePromise) {
      return socketClient.addListener(eventName, (reply) => {
        if (reply.clientId === payload.clientId) {
          stopListening();
          settlePromise(reply);
        }
      });
    }

    function handleInterruption() {
      stopListening();
      const error = new Error(`no acknowledgement for clientId "${payload.clientId}"`);
      reject(Object.assign(error, { code: 'unreachable' }));
    }

    // After a switch from Wi-Fi to cellular, a socket can report itself connected until its ping times out.
    function handleTimeout() {
      handleInterruption();
      socketClient.replaceConnection();
    }

    function stopListening() {
      clearTimeout(timeoutTimer);
      signal.removeEventListener('abort', handleInterruption);
      removeListeners.forEach((removeListener) => removeListener());
    }

    signal.addEventListener('abort', handleInterruption);
    socketClient.emitEvent('message.send', payload);
  });
}
