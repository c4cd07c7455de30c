import {
  codeRequestSchema,
  codeVerificationSchema,
  passwordSignInSchema,
} from '@chairwell/common/schemas/authSchemas.js';
import { getClientAddress } from '../middleware/rateLimitMiddleware.js';
import { signInWithCode, signInWithPassword } from '../services/authService.js';
import { revokeSession } from '../services/sessionService.js';
import { sendSignInCode } from '../services/signInCodeService.js';
import { parseInput } from '../utils/parseInput.js';

export async function requestCode(request, response) {
  const values = parseInput(codeRequestSchema, request.body);
  await sendSignInCode(request.app.locals, { ...values, clientAddress: getClientAddress(request) });
  response.status(204).end();
}

export async function verifyCode(request, response) {
  const values = parseInput(codeVerificationSchema, request.body);
  const clientAddress = getClientAddress(request);
  response.json(await signInWithCode(request.app.locals, { ...values, clientAddress }));
}

export async function verifyPassword(request, response) {
  const values = parseInput(passwordSignInSchema, request.body);
  const clientAddress = getClientAddress(request);
  response.json(await signInWithPassword(request.app.locals, { ...values, clientAddress }));
}

export async function signOut(request, response) {
  await revokeSession(request.app.locals, request.user.sessionId);
  response.status(204).end();
}
