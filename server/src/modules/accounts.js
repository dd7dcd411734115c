import {createAuthRoutes} from '../auth/authRoutes.js';
import {createSessionRepository} from '../auth/sessionRepository.js';
import {createUserRepository} from '../users/userRepository.js';
import {createUserRoutes} from '../users/userRoutes.js';

/**
 * @param {import('./index.js').Module[]} userDataModules The modules that react to a change of an account.
 * @returns {import('./index.js').Module}
 */
export function createAccountsModule(userDataModules) {
  return {
    createRepositories: db => ({users: createUserRepository(db), sessions: createSessionRepository(db)}),
    createRoutes: dependencies => [
      ...createAuthRoutes(dependencies),
      ...createUserRoutes(dependencies, userDataModules),
    ],
  };
}
