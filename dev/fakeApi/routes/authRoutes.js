import { randomInt } from 'node:crypto';
import { ApiError } from '@chairwell/backend/src/utils/apiError.js';
import { parseInput } from '@chairwell/backend/src/utils/parseInput.js';
import {
  codeRequestSchema,
  codeVerificationSchema,
  passwordSignInSchema,
} from '@chairwell/common/schemas/authSchemas.js';
import { buildUser } from '../entities.js';

const NEW_USER = { role: null, theme: 'system', unit: 'mi', notificationSettings: {}, isModerator: false };

export function addAuthRoutes(app, store) {
  const { sessions, signInCodesByEmail, users } = store;

  function createSession(user) {
    return { token: sessions.saveRow({ userId: user.id }).id, user: buildUser(store, user) };
  }

  app.post('/auth/code/request', (request, response) => {
    const { email, locale } = parseInput(codeRequestSchema, request.body);
    signInCodesByEmail.set(email, { code: String(randomInt(100_000, 1_000_000)), locale });
    response.sendStatus(204);
  });

  app.post('/auth/code/verify', (request, response) => {
    const { code, ...credentials } = parseInput(codeVerificationSchema, request.body);
    const signInCode = signInCodesByEmail.get(credentials.email);
    if (signInCode?.code !== code) {
      throw new ApiError(401, 'invalid_code', 'code is incorrect or already used');
    }
    signInCodesByEmail.delete(credentials.email);
    const user = users.findRow({ email: credentials.email }) ?? { ...NEW_USER, locale: signInCode.locale };
    response.json(createSession(users.saveRow({ ...user, ...credentials })));
  });

  app.post('/auth/password', (request, response) => {
    const user = users.findRow(parseInput(passwordSignInSchema, request.body));
    if (!user) {
      throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
    }
    response.json(createSession(user));
  });

  app.use((request, response, next) => {
    request.session = sessions.listRows().find(({ id }) => request.headers.authorization === `Bearer ${id}`);
    if (!request.session) {
      throw new ApiError(401, 'invalid_session', 'session token is missing or revoked');
    }
    request.user = users.getRow(request.session.userId);
    next();
  });

  app.post('/auth/signout', (request, response) => {
    sessions.deleteRows({ id: request.session.id });
    response.sendStatus(204);
  });
}
