import { useMemo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { spacing } from '../../styles/theme';
import { FITTED_VIEW, MAX_SCALE, panView, zoomView } from './zoom';

const BUTTON_ZOOM_FACTOR = 1.5;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;

// ScrollView zooms only on iOS, so the gestures are handled here for both platforms.
function createGestures(setView, frame) {
  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) =>
      setView((view) => zoomView(view, scaleChange, { x: focalX, y: focalY }, frame)),
    );
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setView((view) => panView(view, { x: changeX, y: changeY }, frame)),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) =>
      setView((view) =>
        view.scale > 1 ? FITTED_VIEW : zoomView(view, DOUBLE_TAP_ZOOM_FACTOR, { x, y }, frame),
      ),
    );
  return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
}

/** Shows `route.params.uri` with pinch, drag and double-tap, and buttons that do the same. */
export default function PhotoViewerScreen({ route }) {
  const { uri, title } = route.params;
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [view, setView] = useState(FITTED_VIEW);
  const gestures = useMemo(() => createGestures(setView, frame), [frame]);

  function zoomAtCentre(factor) {
    setView(zoomView(view, factor, { x: frame.width / 2, y: frame.height / 2 }, frame));
  }

  const zoomControls = (
    <View style={styles.controls}>
      <IconButton
        icon="remove"
        label="Zoom out"
        isDisabled={view.scale === 1}
        onPress={() => zoomAtCentre(1 / BUTTON_ZOOM_FACTOR)}
      />
      <Text variant="label" color="textSecondary">
        {Math.round(view.scale * 100)}%
      </Text>
      <IconButton
        icon="add"
        label="Zoom in"
        isDisabled={view.scale === MAX_SCALE}
        onPress={() => zoomAtCentre(BUTTON_ZOOM_FACTOR)}
      />
    </View>
  );
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];

  return (
    <Screen title={title} footer={zoomControls} isScrollable={false}>
      <GestureDetector gesture={gestures}>
        <View onLayout={(event) => setFrame(event.nativeEvent.layout)} style={styles.frame}>
          <Image
            accessible
            role="img"
            aria-label={`${title} photo`}
            source={{ uri }}
            resizeMode="contain"
            // Android would otherwise decode it at the size of the frame, and a zoom would blur.
            resizeMethod="scale"
            style={[styles.photo, { transform }]}
          />
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -spacing.screen, overflow: 'hidden' },
  photo: { width: '100%', height: '100%' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
