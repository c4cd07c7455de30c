export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}

/** Returns the interface through which services reach sockets on every server process. */
export function createEventPublisher(socketServer) {
  return {
    publishToUser(userId, eventName, payload) {
      socketServer.to(getUserRoom(userId)).emit(eventName, payload);
    },

    /** Reaches both users with one broadcast. `excludedSocketId` is the socket that caused the event. */
    publishToPair([firstUserId, secondUserId], eventName, payload, excludedSocketId) {
      socketServer
        .to([getUserRoom(firstUserId), getUserRoom(secondUserId)])
        .except(excludedSocketId ?? [])
        .emit(eventName, payload);
    },

    disconnectSession(sessionId) {
      socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
  };
}
