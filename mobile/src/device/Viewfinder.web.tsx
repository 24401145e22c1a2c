import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { ViewfinderProps } from './viewfinder-props';

/** Asked for no size, a browser gives 640×480, which is too small for any paper. */
const WANTED_SIZE = { width: { ideal: 3840 }, height: { ideal: 2160 } };
const SCAN_EVERY_MS = 300;

export const openCameraSettings = null;

export function Viewfinder({
  ref,
  facing,
  torch,
  zoom,
  onState,
  onCode,
}: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode, ...WANTED_SIZE } })
      .then(
        stream => {
          if (video.current) video.current.srcObject = stream;
          setTrack(stream.getVideoTracks()[0]);
          return stream.getTracks();
        },
        (error: Error) => {
          onState(error.name === 'NotAllowedError' ? 'denied' : 'missing');
          return [];
        },
      );
    return () => void opening.then(tracks => tracks.forEach(opened => opened.stop()));
  }, [facing, onState]);

  useEffect(() => {
    const range = (track?.getCapabilities() as { zoom?: { min: number; max: number } })?.zoom;
    const wanted = [{ torch }, range ? { zoom: range.min + zoom * (range.max - range.min) } : {}];
    // Most webcams have neither a torch nor a zoom, and refuse.
    track
      ?.applyConstraints({ ...WANTED_SIZE, advanced: wanted as MediaTrackConstraintSet[] })
      .catch(() => undefined);
  }, [track, torch, zoom]);

  const scan = useEffectEvent(async () => {
    if (!onCode || !video.current?.videoWidth) return;
    const frame = grabFrame(video.current);
    const { readQrCode } = await import('./read-qr-code.web');
    const text = await readQrCode(
      frame.getImageData(0, 0, frame.canvas.width, frame.canvas.height),
    );
    if (text) onCode(text);
  });
  useEffect(() => {
    const timer = setInterval(() => void scan(), SCAN_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!video.current) throw new Error('The camera is closed');
      return grabFrame(video.current).canvas.toDataURL('image/jpeg', 0.97);
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onLoadedData={() => onState('ready')}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

function grabFrame(video: HTMLVideoElement): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  const frame = canvas.getContext('2d');
  if (!frame) throw new Error('The browser gave no canvas');
  frame.drawImage(video, 0, 0);
  return frame;
}
