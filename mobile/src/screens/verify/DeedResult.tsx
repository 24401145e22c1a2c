import type { PublicDeed } from '@notary/core/contract/integrity';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  Fact,
  Hero,
  Notice,
  PillTabs,
  ProblemNotice,
  Section,
  SpecimenPill,
  StatusPill,
} from '@/components';
import { useT } from '@/lang';
import { choosePdf, useChosenFile, type ChosenFile } from './chosen-file';
import { useDeedFacts } from './deed-facts';
import { ReceiptSection } from './ReceiptSection';

export function DeedResult({ deed }: { deed: PublicDeed }): ReactNode {
  const t = useT();
  const [tab, setTab] = useState<'data' | 'security'>('data');
  const file = useChosenFile(state => state.file);
  const { record, maker, corrections } = useDeedFacts(deed);
  const { documentSha256 } = deed.receipt.entry;
  const isOtherFile = file !== null && file.sha256 !== documentSha256;

  return (
    <>
      {isOtherFile ? (
        <Hero icon="close-circle-outline" tone="bad" title={t('verify.otherFile')} />
      ) : (
        <Hero
          icon="ribbon-outline"
          title={t('verify.deed', { number: deed.bookNumber ?? deed.registryNumber })}
        >
          <StatusPill tone="good" label={t('verify.genuine')} />
          {corrections.length > 0 && <StatusPill tone="caution" label={t('verify.corrected')} />}
        </Hero>
      )}
      <SpecimenPill />
      {corrections.length > 0 && (
        <Notice tone="caution" title={t('verify.correctedBy')} message={corrections.join('\n')} />
      )}
      <FileComparison file={file} matches={!isOtherFile} />
      <PillTabs
        options={[
          { value: 'data', label: t('verify.data') },
          { value: 'security', label: t('verify.security') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'data' ? (
        <>
          <Section icon="book-outline" title={t('verify.record')}>
            <Card>
              {record.map(fact => (
                <Fact key={fact.label} {...fact} />
              ))}
            </Card>
          </Section>
          <Section icon="business-outline" title={t('verify.madeBy')}>
            <Card>
              {maker.map(fact => (
                <Fact key={fact.label} {...fact} />
              ))}
            </Card>
          </Section>
        </>
      ) : (
        <ReceiptSection receipt={deed.receipt} sha256={file?.sha256 ?? documentSha256} />
      )}
    </>
  );
}

function FileComparison({
  file,
  matches,
}: {
  file: ChosenFile | null;
  matches: boolean;
}): ReactNode {
  const t = useT();
  const pdf = useMutation({
    mutationFn: choosePdf,
    networkMode: 'always',
    onSuccess: chosen => chosen && useChosenFile.setState({ file: chosen }),
  });
  const choose = (
    <Button
      small
      variant={file && matches ? 'plain' : 'primary'}
      icon="document-outline"
      label={t('verify.choosePdf')}
      busy={pdf.isPending}
      onPress={() => pdf.mutate()}
    />
  );
  return (
    <>
      {!file ? (
        <Notice tone="info" message={t('verify.copiedCode')}>
          {choose}
        </Notice>
      ) : matches ? (
        <Notice
          tone="good"
          title={t('verify.sameFile')}
          message={t('verify.sameFileDetail', { name: file.name })}
        >
          {choose}
        </Notice>
      ) : (
        <Notice tone="bad" message={t('verify.otherFileDetail', { name: file.name })}>
          {choose}
        </Notice>
      )}
      <ProblemNotice error={pdf.error} />
    </>
  );
}
