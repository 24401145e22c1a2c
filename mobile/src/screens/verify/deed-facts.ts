import type { PublicDeed } from '@notary/core/contract/integrity';
import { formatInstant } from '@notary/core/time';
import { useT } from '@/lang';

interface Labelled {
  label: string;
  value: string;
}

/** A public result in words, for the screen and for sharing alike. */
export function useDeedFacts(deed: PublicDeed): {
  record: Labelled[];
  maker: Labelled[];
  corrections: string[];
} {
  const t = useT();
  const nameOf = (other: PublicDeed['corrections'][number]): string =>
    t('verify.reference', {
      number: other.bookNumber ?? other.registryNumber,
      time: formatInstant(new Date(other.notarizedAt)),
    });
  const given = (label: string, value: string | null): Labelled[] =>
    value ? [{ label, value }] : [];
  return {
    record: [
      ...given(t('verify.bookNumber'), deed.bookNumber),
      ...given(t('verify.registryNumber'), deed.registryNumber),
      ...given(t('verify.date'), formatInstant(new Date(deed.notarizedAt))),
      ...given(t('verify.corrects'), deed.corrects && nameOf(deed.corrects)),
    ],
    maker: [
      ...given(t('verify.office'), deed.officeName),
      ...given(t('verify.address'), deed.officeAddress),
      ...given(t('verify.notary'), deed.notaryName),
    ],
    corrections: deed.corrections.map(nameOf),
  };
}
