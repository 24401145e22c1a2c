import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useOutbox } from '@/api/outbox/store';
import { useT } from '@/lang';
import { goHome } from '@/navigation/go';
import { endSession } from '@/stores/session';
import { ConfirmSheet } from './AskSheets';
import { Button } from './Button';
import { Text } from './Text';

export function SignOutButton({ variant = 'plain' }: { variant?: 'plain' | 'danger' }): ReactNode {
  const t = useT();
  const unsent = useOutbox();
  const [asking, setAsking] = useState(false);
  const signOut = useMutation({ mutationFn: endSession, onSettled: goHome });
  return (
    <>
      <Button
        label={t('common.signOut')}
        icon="log-out-outline"
        variant={variant}
        busy={signOut.isPending}
        onPress={() => (unsent.length > 0 ? setAsking(true) : signOut.mutate())}
      />
      <ConfirmSheet
        visible={asking}
        title={t('shell.signOut.title')}
        message={t('shell.signOut.message')}
        confirmLabel={t('shell.signOut.confirm')}
        destructive
        onConfirm={signOut.mutateAsync}
        onClose={() => setAsking(false)}
      >
        {unsent.map(({ id, label }) => (
          <Text key={id} variant="value">
            {label}
          </Text>
        ))}
      </ConfirmSheet>
    </>
  );
}
