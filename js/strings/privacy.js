export const privacyStrings = {
  title: 'Privacy',
  summary:
    'Your logbook is yours. Cuspid has no ads and no marketing trackers, and you can take your records with you at any time.',
  sections: [
    {
      icon: 'notebook-outline',
      title: 'What Cuspid keeps',
      text: 'Your email, profile and registration details, activities, evidence files, bookings, CV and reminder settings. Your password is kept only in a scrambled form that can’t be read back.',
    },
    {
      icon: 'map-marker-radius-outline',
      title: 'Where it’s kept',
      text: 'On servers in Australia, with a copy on this phone so it works offline. The copy is left out of your phone’s cloud backups, and erased when you sign out.',
    },
    {
      icon: 'eye-outline',
      title: 'Who sees it',
      text: 'Cuspid sends nothing to Ahpra or the Dental Board: you choose who gets an export. When you book a course, its provider receives your booking and attendance. Cuspid emails you only about signing in and changes to your account.',
    },
    {
      icon: 'camera-outline',
      title: 'Camera and location',
      text: 'The camera is used only to scan codes and photograph evidence. On Android, Google’s ML Kit reads codes on your phone and sends Google usage and performance figures, which it may process outside Australia. It sends no pictures or codes. If you allow location, your position is saved with an activity when you scan its code, and at no other time. Photos are kept as you attach them, including any location recorded in the file.',
    },
    {
      icon: 'bug-outline',
      title: 'Crash reports',
      text: 'If the app fails, it sends Google’s Firebase Crashlytics the error, details of your phone and your account’s random ID. Google may process these outside Australia. They don’t include your name, email, registration details or records, and you can turn them off in Settings.',
      needsCrashReporter: true,
    },
    {
      icon: 'trash-can-outline',
      title: 'Deleting your account',
      text: 'You can export your records or delete your account at any time. Deleting erases your records straight away. Your files, and every backup, are gone within 30 days.',
    },
  ],
};
