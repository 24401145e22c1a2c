import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Viewfinder } from '@/device/Viewfinder';
import type { CameraState, ViewfinderProps } from '@/device/viewfinder-props';
import { useT } from '@/lang';
import { BAR_TEXT_SCALE, overlay, radius, space, TOUCH_TARGET } from '@/theme';
import { Modal } from '../Modal';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { ToastHost } from '../Toast';
import { Corners, type FrameShape } from './Corners';
import { NoCamera } from './NoCamera';

/** The share of the zoom range that spreading two fingers to twice their distance covers. */
const PINCH_RATE = 0.25;

interface Props extends Pick<ViewfinderProps, 'facing' | 'onCode'> {
  shutter?: ViewfinderProps['ref'];
  title: string;
  hint: string;
  shape: FrameShape | null;
  hasSpecimens?: boolean;
  onClose: () => void;
  /** The buttons under the hint. They are drawn also when there is no camera. */
  controls?: (cameraReady: boolean) => ReactNode;
}

/** The full-screen camera that photos and QR codes share. */
export function CameraStage({
  shutter,
  title,
  hint,
  shape,
  facing,
  onCode,
  hasSpecimens,
  onClose,
  controls,
}: Props): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  const [state, setState] = useState<CameraState>('starting');
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(0);
  const back = facing === 'back';
  const failed = state === 'denied' || state === 'missing';

  const pinch = Gesture.Pinch()
    .enabled(back)
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom(now => Math.min(1, Math.max(0, now + (scaleChange - 1) * PINCH_RATE))),
    );

  return (
    <Modal aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.stage}>
        <StatusBar style="light" />
        <Viewfinder
          key={attempt}
          ref={shutter}
          facing={facing}
          torch={back && torch}
          zoom={back ? zoom : 0}
          onState={setState}
          onCode={onCode}
        />
        <View style={[styles.top, { paddingTop: insets.top + space.md }]}>
          <View style={styles.slot}>
            {back && state === 'ready' && (
              <RoundButton
                overCamera
                primary={torch}
                icon={torch ? 'flashlight' : 'flashlight-outline'}
                label={t(torch ? 'shell.camera.torchOff' : 'shell.camera.torchOn')}
                onPress={() => setTorch(!torch)}
              />
            )}
          </View>
          <View style={[styles.capsule, styles.title]}>
            <Text
              variant="value"
              role="heading"
              center
              color={overlay.ink}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {title}
            </Text>
          </View>
          <RoundButton overCamera icon="close" label={t('common.close')} onPress={onClose} />
        </View>

        {failed ? (
          <NoCamera
            cause={state}
            hasSpecimens={hasSpecimens}
            onRetry={() => setAttempt(attempt + 1)}
          />
        ) : (
          <GestureDetector gesture={pinch}>
            <View collapsable={false} style={styles.picture}>
              {shape && <Corners shape={shape} />}
              {back && zoom > 0 && (
                <View style={[styles.capsule, styles.zoom]}>
                  <Text variant="label" bold color={overlay.ink}>
                    {t('shell.camera.zoom', { percent: Math.round(zoom * 100) })}
                  </Text>
                </View>
              )}
            </View>
          </GestureDetector>
        )}

        <View style={[styles.strip, { paddingBottom: insets.bottom + space.lg }]}>
          {!failed && (
            <Text
              variant="small"
              bold
              center
              color={overlay.ink}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {hint}
            </Text>
          )}
          {controls?.(state === 'ready')}
        </View>
        <ToastHost belowBar />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: overlay.ground },
  top: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  slot: { width: TOUCH_TARGET },
  capsule: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: overlay.control,
  },
  title: { flexShrink: 1 },
  picture: { flex: 1 },
  zoom: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
  strip: {
    zIndex: 1,
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    backgroundColor: overlay.strip,
  },
});
