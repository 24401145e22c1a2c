// iOS shows one thing at a time over a screen. It drops what opens while another is closing, and a
// modal that closes under a sheet of the system's stays behind, unseen, and takes every tap.
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** A modal without animation is gone within a frame or two. */
const TURN_MS = 50;

let openModals = 0;
const waiting: (() => unknown)[] = [];

/** For a modal that is mounted while it is open. It turns true once the modal may be shown. */
export function useModalTurn(): boolean {
  const [turn, setTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setTurn(true), TURN_MS);
    openModals++;
    return () => {
      clearTimeout(timer);
      openModals--;
      releaseWaiting();
    };
  }, []);
  return turn;
}

export function whenModalsHaveClosed(show: () => unknown): void {
  waiting.push(show);
  releaseWaiting();
}

function releaseWaiting(): void {
  if (openModals === 0) for (const show of waiting.splice(0)) setTimeout(show, TURN_MS);
}
