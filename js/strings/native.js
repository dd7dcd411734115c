export const nativeStrings = {
  cancelDate: 'Cancel',
  confirmDate: 'Done',
  reminderChannelName: 'Reminders',
  reminderChannelDescription: 'Outstanding CPD hours, the end of your cycle and booked courses',
  unnamedDocument: 'Document',
  getPhotoName: (dateTime, number) => (number > 1 ? `Photo ${dateTime} (${number})` : `Photo ${dateTime}`),
};
