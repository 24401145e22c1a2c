import type { FileReply } from '@notary/core/contract/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ProblemNotice, RoundButton, Sheet, SheetOption } from '@/components';
import { saveFile, shareFile } from '@/device/share';
import { useT } from '@/lang';

export function ShareButton({ file }: { file: FileReply }): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  const handOver = useMutation({
    mutationFn: (way: (file: FileReply) => Promise<unknown>) => way(file),
    onSuccess: () => setOpen(false),
  });
  return (
    <>
      <RoundButton icon="share-outline" label={t('common.share')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('common.share')} onClose={() => setOpen(false)}>
        <SheetOption
          icon="share-outline"
          label={t('signing.document.share')}
          detail={t('signing.document.shareHint')}
          disabled={handOver.isPending}
          onPress={() => handOver.mutate(shareFile)}
        />
        <SheetOption
          icon="download-outline"
          label={t('signing.document.download')}
          detail={t('signing.document.downloadHint')}
          disabled={handOver.isPending}
          onPress={() => handOver.mutate(saveFile)}
        />
        <ProblemNotice error={handOver.error} />
      </Sheet>
    </>
  );
}
