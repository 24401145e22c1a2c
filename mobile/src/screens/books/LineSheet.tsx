import type { BookLine } from '@notary/core/contract/books';
import { formatMoney } from '@notary/core/formats/numbers';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Button, Card, Fact, MaskedId, Sheet, Text } from '@/components';
import { useT, type TextKey } from '@/lang';

export function LineSheet({ line, onClose }: { line: BookLine; onClose: () => void }): ReactNode {
  const t = useT();
  const { requesters, assets, officer, feeVnd, registryNumber, decision, notes } = line;
  const facts: [TextKey, string | null][] = [
    ['drafting.books.assets', assets.join('\n')],
    [decision ? 'drafting.books.decidedBy' : 'drafting.books.signedBy', officer],
    ['drafting.checklist.fee', feeVnd === null ? null : formatMoney(feeVnd)],
    ['drafting.books.registryNumber', registryNumber],
    [decision ? 'common.reason' : 'drafting.books.notes', notes.join('\n')],
  ];
  const openCase = (): void => {
    onClose();
    router.push(`/cases/${line.caseId}`);
  };
  return (
    <Sheet visible title={`${line.number} · ${line.subject}`} onClose={onClose}>
      <Card>
        <Fact label={t('drafting.books.requesters')}>
          {requesters.map(({ fullName, idNumber }) => (
            <Fragment key={idNumber}>
              {fullName && <Text variant="value">{fullName}</Text>}
              <MaskedId value={idNumber} />
            </Fragment>
          ))}
        </Fact>
        {facts.flatMap(([label, value]) =>
          value ? <Fact key={label} label={t(label)} value={value} /> : [],
        )}
      </Card>
      <Button variant="secondary" label={t('drafting.books.openCase')} onPress={openCase} />
    </Sheet>
  );
}
