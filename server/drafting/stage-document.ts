import { isCertification } from '@notary/core/cases/transactions';
import type { DeedFacts } from '@notary/core/law/draft-rules';
import { checkUrl, formatCheckCode } from '@notary/core/proofs/check-code';
import type { LoadedCase } from '../cases/load-case';
import type { Context } from '../platform/context';
import { composeDeed } from './deed/compose-deed';
import { renderDeed } from './deed/render-deed';
import { loadTemplates } from './deed/template';
import { correctedDeed, type StagedDocument } from './documents';
import { inTurn } from './in-turn';
import { pageImagesOf } from './page-images';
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
  const embedsPages = isCertification(facts.type);
  const code = arrangement?.checkCode;

  const render = async (): Promise<StagedDocument> => {
    const { pdf, layout, pageCount } = await renderDeed({
      ...words,
      check: code ? { url: checkUrl(ctx.publicUrl, code), code: formatCheckCode(code) } : null,
      pages: embedsPages ? await pageImagesOf(ctx, theCase) : [],
      specimen: ctx.mode === 'demo',
      createdAt: ctx.clock.now(),
    });
    return { file: await ctx.files.stage(pdf), layout, pageCount, arrangement };
  };
  return embedsPages && facts.pageCount > FEW_PAGES ? inTurn(render) : render();
}
