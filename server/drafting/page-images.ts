import { Readable } from 'node:stream';
import { MINUTE } from '@notary/core/time';
import { LRUCache } from 'lru-cache';
import type { LoadedCase } from '../cases/load-case';
import { loadPages } from '../cases/load-facts';
import type { Context } from '../platform/context';
import { loadReadings } from '../recognition/load-readings';
import { shrinkPage, type PageImage } from './deed/shrink-page';

/** Half of Node's worker threads, which other requests need too. */
const PHOTOS_AT_ONCE = 2;

/** Forwarding follows a draft, and embeds the same images. This holds two of the largest deeds. */
const recent = new LRUCache<string, PageImage>({
  maxSize: 40 * 2 ** 20,
  sizeCalculation: ({ jpeg }) => jpeg.length,
  ttl: 15 * MINUTE,
  ttlAutopurge: true,
});

/** A case's photos in their order, as a deed embeds them. */
export async function pageImagesOf(ctx: Context, theCase: LoadedCase): Promise<PageImage[]> {
  const pages = await loadPages(ctx.db, theCase.id);
  const readings = await loadReadings(ctx.db, theCase);
  const imageOf = async ({ id, fileRef }: (typeof pages)[number]): Promise<PageImage> => {
    const turn = readings.find(reading => reading.pageId === id)?.turn ?? 0;
    const key = `${fileRef} ${turn}`;
    const image =
      recent.get(key) ?? (await shrinkPage(await ctx.files.read(ctx.db, fileRef), turn));
    recent.set(key, image);
    return image;
  };
  const images = Readable.from(pages).map(imageOf, { concurrency: PHOTOS_AT_ONCE });
  return (await images.toArray()) as PageImage[];
}
