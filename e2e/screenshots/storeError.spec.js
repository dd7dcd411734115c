const {pressButton} = require('../support/activityScreens');
const {expect, test} = require('./fixtures');

/** Overwrites the format version in the preview's storage, as another version of the app or a disk fault would. */
function setFormatVersion(page, user, version) {
  return page.evaluate(
    ({key, value}) =>
      new Promise(resolve => {
        indexedDB.open('cuspid-storage').onsuccess = ({target}) => {
          const transaction = target.result.transaction('entries', 'readwrite');
          transaction.objectStore('entries').put(value, key);
          transaction.oncomplete = () => resolve();
        };
      }),
    {key: `users/${user.id}/formatVersion`, value: version},
  );
}

test('a store that cannot be opened', async ({page, phone, api, capture}) => {
  const user = await api.createUser();
  await phone.openApp({user});
  await expect(page.getByText('No activities yet')).toBeVisible();

  await setFormatVersion(page, user, '999');
  await phone.restartApp();
  await expect(page.getByText('Update Cuspid to continue')).toBeVisible();
  await capture('newer-format');

  await setFormatVersion(page, user, 'damaged');
  await phone.restartApp();
  await expect(page.getByText('Can’t open your logbook')).toBeVisible();
  await capture('unreadable');
  await pressButton(page, 'Clear and sign in again');
  await capture('confirm-reset');
});
