import { checkDeed } from '@notary/core/contract/integrity';
import { isProblem } from '@notary/core/problem';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useEndpoint } from '@/api';
import { EmptyState, ErrorState, HeroScreen, RoundButton, Spinner } from '@/components';
import { useProblemText, useT } from '@/lang';
import { useChosenFile } from './chosen-file';
import { DeedResult } from './DeedResult';
import { ShareResultSheet } from './ShareResultSheet';

export function CheckScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const t = useT();
  const [sharing, setSharing] = useState(false);
  useEffect(() => () => useChosenFile.setState({ file: null }), []);
  // A saved answer could hide a later correction.
  const { data, error, refetch } = useEndpoint(checkDeed, { body: { code } }, { persist: false });
  const deed = isProblem(error, 'integrity_failed') ? undefined : data;

  const share = (
    <RoundButton icon="share-outline" label={t('common.share')} onPress={() => setSharing(true)} />
  );
  return (
    <HeroScreen onRefresh={refetch} actions={deed && share}>
      {deed ? (
        <>
          <DeedResult key={code} deed={deed} />
          <ShareResultSheet
            visible={sharing}
            code={code}
            deed={deed}
            onClose={() => setSharing(false)}
          />
        </>
      ) : error ? (
        <Refusal error={error} onRetry={refetch} />
      ) : (
        <Spinner label={t('verify.checking')} />
      )}
    </HeroScreen>
  );
}

/** A lost connection or a limit is no verdict, and must not read as one. */
function Refusal({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const t = useT();
  const explain = useProblemText();
  const action = { label: t('verify.checkAnother'), onPress: () => router.dismissTo('/verify') };
  if (isProblem(error, 'check_code_unknown')) {
    return (
      <EmptyState
        icon="close-circle-outline"
        tone="bad"
        title={t('verify.notGenuine')}
        message={explain(error)}
        action={action}
      />
    );
  }
  if (isProblem(error, 'integrity_failed')) {
    return (
      <EmptyState
        icon="warning-outline"
        tone="bad"
        title={explain(error)}
        message={t('verify.contactOffice')}
        action={action}
      />
    );
  }
  if (isProblem(error, 'check_code_invalid')) {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="caution"
        title={t('verify.code')}
        message={explain(error)}
        action={action}
      />
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}
