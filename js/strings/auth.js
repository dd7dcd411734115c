import {LIMITS} from 'cpd-rules';

export const authStrings = {
  email: {
    label: 'Email',
    required: 'Enter your email address.',
    invalid: 'Enter an email address like name@example.com.',
    taken: 'This email already has a Cuspid account.',
  },
  password: {
    label: 'Password',
    show: label => `Show ${label.toLowerCase()}`,
    hide: label => `Hide ${label.toLowerCase()}`,
    required: 'Enter your password.',
    newHint: `At least ${LIMITS.minPasswordLength} characters. A few words work well.`,
    tooShort: `Use at least ${LIMITS.minPasswordLength} characters.`,
  },

  welcome: {
    headline: 'Your CPD logbook,\nready for any audit.',
    tagline: 'Free for Australian dentists.',
    compactTagline: 'Your CPD logbook',
    signIn: 'Sign in',
    forgotPassword: 'Forgot password?',
    emailLink: 'Email me a sign-in link',
    newHere: 'New here?',
    createAccount: 'Create an account',
    storedInAustralia: 'Your records are stored in Australia',
    wrongCredentials: 'That email and password don’t match. Try again, or use a sign-in link.',
    rateLimited: 'That’s too many tries. Wait 15 minutes, or use a sign-in link now.',
    signOutNotices: {
      session_expired: {
        tone: 'warning',
        icon: 'lock-clock',
        title: 'Please sign in again',
        message: 'Anything not yet backed up is safe on this phone, and will be sent when you sign in.',
      },
      account_deleted: {
        icon: 'account-remove-outline',
        title: 'Your account has been deleted',
        message: 'Its records have been erased from this phone too.',
      },
    },
  },

  createAccount: {
    title: 'Create your account',
    subtitle: 'It’s free, and setting up takes about a minute.',
    submit: 'Create account',
    signInInstead: 'Sign in with this email',
    privacy: 'How your data is handled',
  },

  requestLink: {
    signIn: {
      title: 'Sign in with a link',
      subtitle: 'We’ll email you a link that signs you in. No password needed.',
    },
    recovery: {
      title: 'Forgot your password?',
      subtitle: 'We’ll email you a link that signs you in, then you can choose a new password.',
    },
    submit: 'Email me a link',
  },

  checkEmail: {
    title: 'Check your email',
    sentTo: email => `We’ve sent a link to ${email}`,
    open: 'Open it on this phone',
    signInOutcome: 'It signs you in, and works once within 15 minutes.',
    recoveryOutcome: 'Then choose a new password. It works once within 15 minutes.',
    missing: 'Can’t see it?',
    missingAdvice: 'Look in your junk folder.',
    resend: 'Send it again',
    resent: 'We’ve sent a new link.',
    changeEmail: 'Use a different email',
  },

  link: {
    sheetLabel: 'Emailed link',
    opening: {title: 'Opening your link', message: 'This only takes a moment.'},
    failedTitle: 'Couldn’t open your link',
    expiredTitle: 'This link has expired',
    usedTitle: 'This link has already been used',
    requestAnother: 'For your security, each link works once and only for a short time.',
    stillSignedIn:
      'You’re still signed in. If you need a new link, you can ask for one under Change email or Change password.',
    newLink: 'Get a new link',
    signInRequired: {
      title: 'Sign in first',
      message: 'To confirm your new email, sign in to that account with its current email, then open this link again.',
    },
    emailTaken: {
      title: 'That email is now in use',
      message: 'It belongs to another Cuspid account, so your email hasn’t changed.',
    },
    otherUser: {
      title: 'Switch accounts?',
      message: (linkEmail, currentEmail) => `This link is for ${linkEmail}, but you’re signed in as ${currentEmail}.`,
      unsynced: (work, currentEmail) =>
        `Not backed up yet: ${work}. If you switch, that stays only on this phone until ${currentEmail} signs in here again.`,
      confirm: 'Switch accounts',
      cancel: 'Stay signed in',
    },
    successMessages: {
      sign_in: email => `Signed in as ${email}`,
      confirm_email: () => 'Your email is confirmed',
      change_email: email => `Your email is now ${email}`,
    },
  },

  confirmEmail: {
    title: 'Confirm your email',
    newEmailTitle: 'Confirm your new email',
    message: email => `Open the link we sent to ${email}, so you can always get back into your logbook.`,
    newEmailMessage: (pendingEmail, email) =>
      `Open the link we sent to ${pendingEmail} on this phone. Until then, you sign in with ${email}.`,
    resend: 'Resend',
    sending: 'Sending…',
    resent: email => `New link sent to ${email}`,
    correct: 'Change email',
  },
};
