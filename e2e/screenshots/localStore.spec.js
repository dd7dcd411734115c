const {expect, test} = require('./fixtures');

/** Writes to the IndexedDB store behind the preview's storage stand-in. */
function writeStorageValue([key, value]) {
  return new Promise(resolve => {
    indexedDB.open('cuspid-storage').onsuccess = ({target}) => {
      const transaction = target.result.transaction('entries', 'readwrite');
      transaction.objectStore('entries').put(value, key);
      transaction.oncomplete = () => resolve();
    };
  });
}

test('a local store that cannot be opened', async ({page, phone, api, capture}) => {
  const user = await api.createUser();
  await phone.openApp({user, state: {isOffline: true}});
  await expect(page.getByText('No activities yet')).toBeVisible();

  async function restartWithFormatVersion(formatVersion) {
    await page.evaluate(writeStorageValue, [`users/${user.id}/formatVersion`, formatVersion]);
    await phone.restartApp();
  }

  await restartWithFormatVersion('999');
  await expect(page.getByText('Update Cuspid to continue')).toBeVisible();
  await capture('format-newer');

  await restartWithFormatVersion('invalid');
  await expect(page.getByText('Can’t open your logbook')).toBeVisible();
  await capture('unreadable');

  await page.getByRole('button', {name: 'Clear and sign in again'}).click();
  await capture('confirm-clear');
});
