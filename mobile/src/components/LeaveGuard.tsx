import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useT } from '@/lang';
import { ConfirmSheet } from './AskSheets';

const BACKWARDS = ['GO_BACK', 'POP'];

/** Asks before a back button or gesture throws typed text away. The screen's own moves pass. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (BACKWARDS.includes(action.type)) setHeld(action);
    else navigation.dispatch(action);
  });
  return (
    <ConfirmSheet
      visible={held !== null}
      title={t('shell.leave.title')}
      message={t('shell.leave.message')}
      confirmLabel={t('shell.leave.confirm')}
      destructive
      onConfirm={() => held && navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
}
