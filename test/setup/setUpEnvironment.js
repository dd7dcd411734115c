import {act} from 'react';
import {Platform} from 'react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// React Native defines `self` at start-up, in a module that its Jest preset mocks. joi's browser build reads it.
global.self = global;

// Animated then jumps to each end value, so no timer updates a component between a test's steps.
Platform.constants.isDisableAnimations = true;

// The stack navigator starts a transition on a later frame, which would update it outside act(). Testing Library
// turns IS_REACT_ACT_ENVIRONMENT off while it waits, and act() must not be called then.
const scheduleFrame = global.requestAnimationFrame;
global.requestAnimationFrame = callback =>
  scheduleFrame(time => {
    if (global.IS_REACT_ACT_ENVIRONMENT) {
      act(() => {
        callback(time);
      });
    } else {
      callback(time);
    }
  });

// React captures a stack trace for every element, so Jest's limit of 100 frames slows each render.
Error.stackTraceLimit = 15;

// The preset wraps this in a mock function, which would record React's several calls for each rendered component.
performance.now = Date.now;
