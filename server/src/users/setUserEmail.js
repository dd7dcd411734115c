import {isUniqueViolation} from '../database/errors.js';
import {ApiError} from '../http/ApiError.js';

/** Call it with the user locked. Links that were sent to the previous email stop working. */
export async function setUserEmail({repositories}, user, {email, emailConfirmed}) {
  await repositories.emailLinks.deleteLinksByEmail(user.email);
  try {
    return await repositories.users.updateUser(user.id, {email, emailConfirmed, pendingEmail: null});
  } catch (error) {
    throw isUniqueViolation(error) ? new ApiError(409, 'email_taken') : error;
  }
}
