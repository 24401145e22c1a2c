import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { cleanLine } from '@notary/core/formats/text';
import { OEM, PSM, createWorker } from 'tesseract.js';
import type { Word } from '../extract/page-text';
import type { Gray } from '../image/gray';

/** Tesseract's Vietnamese model, the only reader here that knows the accents. */
export interface Tesseract {
  read(strip: Gray): Promise<Word[]>;
}

const MODEL_FOLDER = join(
  dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/vie')),
  '4.0.0_best_int',
);
const WORD_LEVEL = '5';

export async function loadTesseract(): Promise<Tesseract> {
  const worker = await createWorker('vie', OEM.LSTM_ONLY, {
    // Without a path it would download the model, and without this it would write a copy of it.
    langPath: MODEL_FOLDER,
    cacheMethod: 'none',
    // A failed call rejects its own promise. Without a handler it would also be thrown uncaught.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return {
    async read({ pixels, width, height }) {
      const pgm = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
      const { data } = await worker.recognize(pgm, {}, { text: false, tsv: true });
      return (data.tsv ?? '').split('\n').flatMap(row => {
        const [level, ...cells] = row.split('\t');
        const [confidence, text = ''] = cells.slice(-2);
        if (level !== WORD_LEVEL || !text.trim()) return [];
        return { text: cleanLine(text).replaceAll('⁄', '/'), confidence: Number(confidence) / 100 };
      });
    },
  };
}
