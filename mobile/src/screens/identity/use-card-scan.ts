import {
  checkCardPhoto,
  crossCheckCard,
  readCard,
  type CardReading,
  type CardSide,
} from '@notary/core/contract/identity';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api, upload } from '@/api';
import type { Photo } from '@/device/photos';

export interface CardScan {
  /** From the QR code at first, then from the whole card. */
  reading: CardReading | undefined;
  isReading: boolean;
  error: Error | null;
  /** Rejects a photo that is too dark or blurred. The back's starts the reading, which runs on. */
  add(side: CardSide, photo: Photo): Promise<void>;
  retry(): void;
}

export function useCardScan(): CardScan {
  const [frontRef, setFrontRef] = useState('');
  const crossCheck = useMutation({ mutationFn: () => api(crossCheckCard), gcTime: 0 });
  const read = useMutation({
    mutationFn: (body: { frontRef: string; backRef: string }) => api(readCard, { body }),
    gcTime: 0,
  });

  function start(photos: { frontRef: string; backRef: string }): void {
    crossCheck.reset();
    read.mutate(photos, { onSuccess: ({ crossChecked }) => crossChecked || crossCheck.mutate() });
  }

  return {
    reading: crossCheck.data ?? read.data,
    isReading: read.isPending || crossCheck.isPending,
    error: read.error ?? crossCheck.error,
    async add(side, photo) {
      const fileRef = await upload(photo, side);
      await api(checkCardPhoto, { body: { side, fileRef } });
      if (side === 'id_front') setFrontRef(fileRef);
      else start({ frontRef, backRef: fileRef });
    },
    retry: () => read.variables && start(read.variables),
  };
}
