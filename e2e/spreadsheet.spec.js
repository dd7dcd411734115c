const {expect, test} = require('./fixtures');
const {pressButton} = require('./support/activityScreens');

test('Settings shares every cycle as UTF-8 CSV, with a formula kept as text', async ({page, phone, api}) => {
  const activities = [
    {title: '=1+1', endDate: '2026-03-14'},
    {title: 'Điều trị nội nha', endDate: '2024-08-02'},
  ];
  await phone.openApp({user: await api.createUser({activities})});
  await pressButton(page, 'Settings');

  const {name, buffer} = await phone.getSharedFile(() => pressButton(page, /spreadsheet/));

  expect(name).toMatch(/^CPD-activities-.+\.csv$/);
  expect([...buffer.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(buffer.toString()).toContain(`2025–2028,2026-03-14,2026-03-14,"'=1+1",`);
  expect(buffer.toString()).toContain('2022–2025,2024-08-02,2024-08-02,Điều trị nội nha,');
});
