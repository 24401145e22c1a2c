import { randomUUID } from 'expo-crypto';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { BytesImage } from '@/components';
import type { Photo } from '@/device/photos';
import { PageGrid } from './PageGrid';
import { swapped } from './swapped';

export interface NewPage {
  id: string;
  photo: Photo;
}

interface Props {
  pages: NewPage[];
  onChange: Dispatch<SetStateAction<NewPage[]>>;
}

export const toPage = (photo: Photo): NewPage => ({ id: randomUUID(), photo });

/** The pages of a request that has not been sent. */
export function NewPages({ pages, onChange }: Props): ReactNode {
  return (
    <PageGrid
      pages={pages.map(({ id, photo }) => ({
        id,
        draw: ({ size, ...image }) => (
          <BytesImage {...image} bytes={photo.bytes} fit={size === 'full' ? 'contain' : 'cover'} />
        ),
      }))}
      edits={{
        add: async photo => onChange(current => [...current, toPage(photo)]),
        swap: async (index, other) => onChange(current => swapped(current, index, other)),
        retake: async (index, photo) =>
          onChange(current => current.map((page, at) => (at === index ? toPage(photo) : page))),
        remove: async index => onChange(current => current.filter((_, at) => at !== index)),
      }}
    />
  );
}
