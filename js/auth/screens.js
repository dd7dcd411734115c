import {PrivacyScreen} from '../settings/PrivacyScreen';
import {CheckEmailScreen} from './CheckEmailScreen';
import {CreateAccountScreen} from './CreateAccountScreen';
import {RequestLinkScreen} from './RequestLinkScreen';
import {WelcomeScreen} from './WelcomeScreen';

// No name here may also name a signed-in screen: React Navigation would keep that route across a sign-in.
export const signedOutScreens = [
  {name: 'Welcome', component: WelcomeScreen},
  {name: 'CreateAccount', component: CreateAccountScreen},
  {name: 'RequestLink', component: RequestLinkScreen},
  {name: 'CheckEmail', component: CheckEmailScreen},
  {name: 'SignedOutPrivacy', component: PrivacyScreen},
];
