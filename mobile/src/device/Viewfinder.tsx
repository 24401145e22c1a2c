import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import type { ViewfinderProps } from './viewfinder-props';

/** Null where the app cannot lead to the settings itself. */
export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();

export function Viewfinder({
  ref,
  facing,
  torch,
  zoom,
  onState,
  onCode,
}: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [permission, , readPermission] = useCameraPermissions({ request: true, get: false });
  const granted = permission?.granted;

  useEffect(() => {
    if (granted === undefined) return;
    if (!granted) onState('denied');
    const returned = AppState.addEventListener('change', state => {
      if (state === 'active') void readPermission();
    });
    return () => returned.remove();
  }, [granted, onState, readPermission]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await camera.current?.takePictureAsync({ quality: 1, shutterSound: false });
      if (!picture) throw new Error('The camera is closed');
      return picture.uri;
    },
  }));

  if (!granted) return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={torch}
      zoom={zoom}
      barcodeScannerSettings={onCode && { barcodeTypes: ['qr'] }}
      onBarcodeScanned={onCode && (({ data }) => onCode(data))}
      onCameraReady={() => onState('ready')}
      onMountError={() => onState('missing')}
    />
  );
}
