import { textQuery } from '@notary/core/risk/terms';
import { arrayContains, arrayOverlaps, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context';

/** Keyed per office, so that the database shows no word or name that two offices share. */
export function officeTokens(ctx: Context, officeId: string, terms: readonly string[]): string[] {
  return terms.map(term => ctx.keys.token(`search ${officeId}`, term));
}

export function assetTokens(ctx: Context, assets: readonly { keys: string[] }[]): string[] {
  const keys = new Set(assets.flatMap(asset => asset.keys));
  return [...keys].map(key => ctx.keys.token('asset', key));
}

export function pageTokens(ctx: Context, hashes: readonly string[]): string[] {
  return [...new Set(hashes)].map(hash => ctx.keys.token('page', hash));
}

/** The rows whose `terms` match a typed text, as `matchesText` in core would judge. */
export function holdsText(ctx: Context, terms: PgColumn, officeId: string, text: string): SQL {
  const { exact, words } = textQuery(text);
  const anyExact = arrayOverlaps(terms, officeTokens(ctx, officeId, exact));
  if (words.length === 0) return anyExact;
  return sql`${or(anyExact, arrayContains(terms, officeTokens(ctx, officeId, words)))}`;
}
