import {getLocalDate, getRegistrationYearForDate} from 'cpd-rules';
import {hashPassword} from '../../server/src/auth/passwords.js';
import {devModules} from './modules/index.js';
import {TEST_ACCOUNTS, TEST_PASSWORD} from './testAccounts.js';

async function seedAccount({repositories: {users}, clock}, {email, profile}) {
  const registrationExpiry = getRegistrationYearForDate(getLocalDate(clock.now())).endDate;
  const newUser = await users.insertUser({
    email,
    emailConfirmed: true,
    passwordHash: await hashPassword(TEST_PASSWORD),
    ...(profile && {...profile, registrationExpiry}),
  });
  return {user: newUser ?? (await users.findUserByEmail(email)), isNew: newUser !== undefined};
}

/** Adds the missing test accounts and each module's data. Whatever was entered since the last start stays. */
export async function seedData(dependencies) {
  const accounts = {};
  for (const [name, account] of Object.entries(TEST_ACCOUNTS)) {
    accounts[name] = await seedAccount(dependencies, account);
  }
  for (const module of devModules) {
    await module.seed?.(dependencies, accounts);
  }
}
