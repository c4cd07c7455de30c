import sql from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';

// In both conditions, `proId` is an id or an `sql` column.

/** A profile is readable by its professional, and by an owner to whom they applied or wrote. */
export function buildProfileReadableCondition(proId, viewerId) {
  return sql`(
    ${proId} = ${viewerId} OR (
      ${buildNotBlockedCondition(proId, viewerId)}
      AND EXISTS (SELECT FROM users WHERE id = ${proId} AND deleted_at IS NULL AND suspended_at IS NULL)
      AND (
        EXISTS (SELECT FROM applications WHERE pro_id = ${proId} AND owner_id = ${viewerId})
        OR EXISTS (
          SELECT FROM conversations
          WHERE pro_id = ${proId} AND owner_id = ${viewerId}
            AND EXISTS (SELECT FROM messages WHERE conversation_id = conversations.id AND sender_id = pro_id)
        )
      )
    )
  )`;
}

/** Certifications and licenses also require an application to the viewer that is not withdrawn. */
export function buildCredentialsReadableCondition(proId, viewerId) {
  return sql`(
    ${proId} = ${viewerId} OR EXISTS (
      SELECT FROM applications WHERE pro_id = ${proId} AND owner_id = ${viewerId} AND status <> 'withdrawn'
    )
  )`;
}
