import { updatePrivateNote } from '../models/applicationModel.js';
import { modifyApplication } from './applicationAccessService.js';

export function savePrivateNote(dependencies, { applicationId, actorId, privateNote }) {
  return modifyApplication(dependencies, { applicationId, actorId, requiredRole: 'owner' }, (transaction) =>
    updatePrivateNote(transaction, { applicationId, privateNote }),
  );
}
