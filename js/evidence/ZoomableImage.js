import {useEffect, useRef, useState} from 'react';
import {Animated, Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useAnimationDuration} from '../components';
import {evidenceStrings} from '../strings/evidence';
import {IDENTITY_TRANSFORM, panBy, toggleZoom, zoomAt} from './zoomTransform';

const TRANSFORM_KEYS = Object.keys(IDENTITY_TRANSFORM);
const UNMEASURED_SIZE = {width: 1, height: 1};
const DOUBLE_TAP_MAX_DISTANCE = 24;

/** An image that fits its parent, and zooms by pinch and double tap. */
export function ZoomableImage({uri, label, onError}) {
  const duration = useAnimationDuration(200);
  const layoutRef = useRef({viewport: UNMEASURED_SIZE, image: UNMEASURED_SIZE});
  const transformRef = useRef(IDENTITY_TRANSFORM);
  const [animatedValues] = useState(() =>
    Object.fromEntries(TRANSFORM_KEYS.map(key => [key, new Animated.Value(IDENTITY_TRANSFORM[key])])),
  );

  useEffect(() => {
    const setImageSize = (width, height) => {
      layoutRef.current.image = {width, height};
    };
    Image.getSize(uri, setImageSize, onError);
  }, [uri, onError]);

  function setTransform(transform) {
    transformRef.current = transform;
    TRANSFORM_KEYS.forEach(key => animatedValues[key].setValue(transform[key]));
  }

  function animateTransform(transform) {
    transformRef.current = transform;
    TRANSFORM_KEYS.forEach(key =>
      Animated.timing(animatedValues[key], {toValue: transform[key], duration, useNativeDriver: true}).start(),
    );
  }

  const pinch = usePinchGesture({
    testID: 'image-pinch',
    onUpdate: ({scaleChange, focalX, focalY}) =>
      setTransform(zoomAt(transformRef.current, scaleChange, {x: focalX, y: focalY}, layoutRef.current)),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: event => setTransform(panBy(transformRef.current, event, layoutRef.current)),
  });
  const doubleTap = useTapGesture({
    testID: 'image-double-tap',
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: point => animateTransform(toggleZoom(transformRef.current, point, layoutRef.current)),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const {scale, x, y} = animatedValues;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityHint={evidenceStrings.viewer.zoomHint}
        collapsable={false}
        onLayout={({nativeEvent}) => {
          layoutRef.current.viewport = nativeEvent.layout;
        }}
        style={styles.viewport}>
        <Animated.View
          testID="zoomed-image"
          style={[StyleSheet.absoluteFill, {transform: [{translateX: x}, {translateY: y}, {scale}]}]}>
          <Image testID="full-image" source={{uri}} resizeMode="contain" onError={onError} style={styles.image} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  // Phones decode an image at its layout size. Twice the size, scaled by half, keeps small print sharp when zoomed.
  image: {position: 'absolute', top: '-50%', left: '-50%', width: '200%', height: '200%', transform: [{scale: 0.5}]},
});
