import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {Header, Icon, IconButton, Text} from '../components';
import {useServices} from '../services/ServicesContext';
import {useIsForeground} from '../services/useIsForeground';
import {scanStrings} from '../strings/scan';
import {createStylesHook, radii, spacing, useTheme} from '../theme';

const MAX_FRAME_SIZE = 240;
const MIN_FRAME_SIZE = 96;
const FRAME_CORNERS =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

/** Fills the space that the result panel leaves, and draws the frame there when it fits. */
function FrameArea({hasCode}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [size, setSize] = useState(0);
  const handleLayout = ({nativeEvent: {layout}}) => setSize(Math.min(MAX_FRAME_SIZE, layout.height - 2 * spacing.xl));
  return (
    <View onLayout={handleLayout} style={styles.frameArea}>
      <View style={styles.frameContent}>
        {size >= MIN_FRAME_SIZE && (
          <View aria-hidden style={styles.centered}>
            <Svg width={size} height={size} viewBox="0 0 100 100">
              <Path d={FRAME_CORNERS} fill="none" stroke={colors.heroAccent} strokeWidth={2.5} strokeLinecap="round" />
            </Svg>
            {hasCode && <Icon name="qrcode" size={size * 0.6} color="heroTextSecondary" style={styles.codeIcon} />}
          </View>
        )}
        {!hasCode && (
          <View style={styles.hint}>
            <Text variant="label" color="heroText" isCentered>
              {scanStrings.hint}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

/** The full-screen camera, with `panel` over its lower part. The camera runs only while it is visible and has no panel. */
export function Viewfinder({hasCamera, panel, onCode, onUnavailable}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {CodeScanner} = useServices().scanner;
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused && !panel;
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {hasCamera && (
        <CodeScanner
          isActive={isActive}
          isTorchOn={isTorchOn && isActive}
          onCode={onCode}
          onReady={camera => setHasTorch(camera.hasTorch)}
          onUnavailable={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <Header isModal title={scanStrings.title} color="heroText">
          {hasTorch && !panel && (
            <IconButton
              icon="flashlight"
              label={isTorchOn ? scanStrings.turnTorchOff : scanStrings.turnTorchOn}
              color={isTorchOn ? 'onHeroAccent' : 'heroText'}
              containerColor={isTorchOn ? 'heroAccent' : undefined}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </Header>
      </View>
      <FrameArea hasCode={Boolean(panel)} />
      {panel}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.hero},
  header: {backgroundColor: colors.scrim},
  frameArea: {flex: 1},
  frameContent: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  centered: {alignItems: 'center', justifyContent: 'center'},
  codeIcon: {position: 'absolute'},
  hint: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
}));
