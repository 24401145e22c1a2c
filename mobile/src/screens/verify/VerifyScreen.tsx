import { checkDeed } from '@notary/core/contract/integrity';
import { Problem } from '@notary/core/problem';
import { parseCheckCode } from '@notary/core/proofs/check-code';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  Hero,
  NeedsConnection,
  ProblemNotice,
  QrScanner,
  Screen,
  Section,
  Text,
  TextField,
} from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { choosePdf, useChosenFile, type ChosenFile } from './chosen-file';

function openResult(code: string, file: ChosenFile | null = null): void {
  useChosenFile.setState({ file });
  router.push(`/check/${code}`);
}

async function checkPdf(): Promise<void> {
  const file = await choosePdf();
  if (!file) return;
  if (!file.code) throw new Problem('check_code_absent');
  openResult(file.code, file);
}

export function VerifyScreen(): ReactNode {
  const t = useT();
  const [scanning, setScanning] = useState(false);
  const form = useForm(checkDeed.body, { code: '' });
  const lookUp = form.submit(async ({ code }) => openResult(code));
  const pdf = useMutation({ mutationFn: checkPdf, networkMode: 'always' });

  // Only the code is taken from a QR code. Its address is never visited.
  function handleScan(text: string): string | undefined {
    const code = parseCheckCode(text);
    if (!code) return t('verify.notOurCode');
    setScanning(false);
    openResult(code);
  }

  return (
    <Screen title={t('verify.title')}>
      <NeedsConnection />
      <Hero
        icon="shield-checkmark-outline"
        title={t('verify.lead')}
        subtitle={t('verify.leadDetail')}
      />
      <Column gap="md">
        <Button
          label={t('verify.scan')}
          icon="qr-code-outline"
          needsConnection
          onPress={() => setScanning(true)}
        />
        <Button
          label={t('verify.choosePdf')}
          icon="document-outline"
          variant="secondary"
          needsConnection
          busy={pdf.isPending}
          onPress={() => pdf.mutate()}
        />
        <ProblemNotice error={pdf.error} />
        <Text variant="small" muted center>
          {t('verify.staysHere')}
        </Text>
      </Column>
      <Section icon="keypad-outline" title={t('verify.typeTitle')}>
        <Card>
          <TextField
            label={t('verify.code')}
            hint={t('verify.codeHint')}
            maxLength={200}
            onSubmit={lookUp}
            {...form.field('code')}
          />
          <Button label={t('verify.lookUp')} variant="secondary" needsConnection onPress={lookUp} />
        </Card>
      </Section>
      <QrScanner
        visible={scanning}
        title={t('verify.scan')}
        hint={t('verify.scanHint')}
        onCode={handleScan}
        onClose={() => setScanning(false)}
      />
    </Screen>
  );
}
