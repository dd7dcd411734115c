import {ApiError} from '../http/ApiError.js';
import {hashPassword, verifyPassword} from './passwords.js';
import {createUnauthorizedError, startSession} from './sessionService.js';

export async function signUp(dependencies, {email, password}) {
  const passwordHash = await hashPassword(password);
  return dependencies.repositories.runTransaction(async repositories => {
    const user = await repositories.users.insertUser({email, passwordHash, createdAt: dependencies.clock.now()});
    if (!user) {
      throw new ApiError(409, 'email_taken');
    }
    return startSession({...dependencies, repositories}, user.id);
  });
}

export async function logIn(dependencies, {email, password}) {
  const user = await dependencies.repositories.users.findUserByEmail(email);
  if (!(await verifyPassword(user?.passwordHash, password))) {
    throw createUnauthorizedError('invalid_credentials');
  }
  return dependencies.repositories.runTransaction(repositories =>
    startSession({...dependencies, repositories}, user.id),
  );
}
