import { parseArgs } from 'node:util';
import { emailSchema } from '@chairwell/common/schemas/authSchemas.js';
import { updateModeratorAccess } from '../models/userModel.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run grant-moderator --workspace backend -- <email> [--revoke]';

await runCommand(async (pool) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean' } },
  });
  const { data: email } = emailSchema.safeParse(positionals[0]);
  if (!email || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const rowCount = await updateModeratorAccess(pool, { email, isModerator: !values.revoke });
  if (rowCount === 0) {
    throw new Error(`No account has the email address "${email}".`);
  }
  console.log(`${values.revoke ? 'Revoked' : 'Granted'} moderator access for ${email}.`);
});
