import { isCertification } from '@notary/core/cases/transactions';
import type { DeedFacts } from '@notary/core/law/draft-rules';
import { checkUrl, formatCheckCode } from '@notary/core/proofs/check-code';
import type { LoadedCase } from '../cases/load-case';
import { loadPages } from '../cases/load-facts';
import type { Context } from '../platform/context';
import { loadReadings } from '../recognition/load-readings';
import { composeDeed } from './deed/compose-deed';
import { shrinkPage, type PageImage } from './deed/shrink-page';
import { loadTemplates } from './deed/template';
import { writeDeed } from './deed/write-deed';
import { correctedDeed, type StagedDocument } from './documents';
import { inTurn } from './in-turn';
import type { Arrangement } from './tables';

/** A deed with more embedded pages than this waits for other large files. */
const FEW_PAGES = 5;

/** Renders a case's document and stores it, outside any transaction. `keepDocument` commits it. */
export async function stageDocument(
  ctx: Context,
  theCase: LoadedCase,
  facts: DeedFacts,
  arrangement: Arrangement | null,
): Promise<StagedDocument> {
  const templates = await loadTemplates(ctx.templatesDir);
  const words = composeDeed(templates, facts, arrangement, await correctedDeed(ctx.db, theCase));
  const pages = isCertification(facts.type) ? await loadPages(ctx.db, theCase.id) : [];
  const readings = pages.length > 0 ? await loadReadings(ctx.db, theCase) : [];
  const embed = async ({ id, fileRef }: (typeof pages)[number]): Promise<PageImage> =>
    shrinkPage(
      await ctx.files.read(ctx.db, fileRef),
      readings.find(reading => reading.pageId === id)?.turn,
    );
  const code = arrangement?.checkCode;

  const render = async (): Promise<StagedDocument> => {
    const { pdf, layout, pageCount } = await writeDeed({
      ...words,
      check: code ? { url: checkUrl(ctx.publicUrl, code), code: formatCheckCode(code) } : null,
      pages: pages.map(page => () => embed(page)),
      specimen: ctx.mode === 'demo',
      createdAt: ctx.clock.now(),
    });
    return { file: await ctx.files.stage(pdf), layout, pageCount, arrangement };
  };
  return pages.length > FEW_PAGES ? inTurn(render) : render();
}
