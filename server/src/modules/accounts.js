import {createAuthRoutes} from '../auth/authRoutes.js';
import {CLEANUP_TASK, deleteExpiredCredentials} from '../auth/cleanup.js';
import {createSessionRepository} from '../auth/sessionRepository.js';
import {createEmailLinkRepository} from '../links/emailLinkRepository.js';
import {SEND_LINK_TASK, sendLinkEmail} from '../links/linkDelivery.js';
import {createLinkRoutes} from '../links/linkRoutes.js';
import {SEND_NOTICE_TASK, sendEmailChangeNotice} from '../users/emailChangeNotice.js';
import {createEmailChangeNoticeRepository} from '../users/emailChangeNoticeRepository.js';
import {createUserRepository} from '../users/userRepository.js';
import {createUserRoutes} from '../users/userRoutes.js';

/**
 * @param {import('./index.js').Module[]} userDataModules The modules that take part in deleting an account.
 * @returns {import('./index.js').Module}
 */
export function createAccountsModule(userDataModules) {
  return {
    createRepositories: db => ({
      users: createUserRepository(db),
      sessions: createSessionRepository(db),
      emailLinks: createEmailLinkRepository(db),
      emailChangeNotices: createEmailChangeNoticeRepository(db),
    }),
    createRoutes: dependencies => [
      ...createAuthRoutes(dependencies),
      ...createLinkRoutes(dependencies),
      ...createUserRoutes(dependencies, userDataModules),
    ],
    createTasks: dependencies => ({
      [SEND_LINK_TASK]: payload => sendLinkEmail(dependencies, payload),
      [SEND_NOTICE_TASK]: payload => sendEmailChangeNotice(dependencies, payload),
      [CLEANUP_TASK]: () => deleteExpiredCredentials(dependencies),
    }),
    cronItems: [{task: CLEANUP_TASK, match: '17 * * * *', options: {maxAttempts: 3}}],
  };
}
