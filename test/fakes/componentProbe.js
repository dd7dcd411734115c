import {useEffect} from 'react';
import {View} from 'react-native';

/** An empty view with `testID`, and `getProps()`, which returns the props of its most recently rendered instance. */
export function createComponentProbe(testID) {
  const mountedProps = new Set();

  function Probe(props) {
    useEffect(() => {
      mountedProps.add(props);
      return () => mountedProps.delete(props);
    });
    return <View testID={testID} style={props.style} />;
  }

  function getProps() {
    if (mountedProps.size === 0) {
      throw new Error(`No component with testID "${testID}" is mounted`);
    }
    return [...mountedProps].at(-1);
  }

  return {Probe, getProps};
}
