import {Platform} from 'react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// React Native defines `self` at start-up, in a module that its Jest preset mocks. joi's browser build reads it.
global.self = global;

// Animated then jumps to each end value, so no timer updates a component between a test's steps.
Platform.constants.isDisableAnimations = true;
