-- A deleted account keeps its email address until its data is erased and the confirmation is sent.
CREATE INDEX users_pending_erasure_idx ON users (deleted_at) WHERE deleted_at IS NOT NULL AND email IS NOT NULL;
