import {Animated} from 'react-native';

test('an animation ends as soon as it starts', () => {
  const handleEnd = jest.fn();

  Animated.timing(new Animated.Value(0), {toValue: 1, duration: 60000, useNativeDriver: false}).start(handleEnd);

  expect(handleEnd).toHaveBeenCalledWith({finished: true});
});
