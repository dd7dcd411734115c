import {WelcomeScreen} from './WelcomeScreen';

export const signedOutScreens = [{name: 'Welcome', component: WelcomeScreen}];
