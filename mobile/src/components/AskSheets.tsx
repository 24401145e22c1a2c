import { textInput } from '@notary/core/contract/shapes';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { Button } from './Button';
import { ProblemNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

interface ConfirmProps {
  visible: boolean;
  title: string;
  message?: string | null;
  confirmLabel: string;
  /** In place of "Cancel", where that is also the name of what is being confirmed. */
  dismissLabel?: string;
  destructive?: boolean;
  needsConnection?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

interface ReasonProps extends Omit<ConfirmProps, 'onConfirm'> {
  label: string;
  initial?: string | null;
  schema?: z.ZodType<string>;
  onConfirm: (reason: string) => unknown;
}

export function ConfirmSheet(props: ConfirmProps): ReactNode {
  return props.visible && <Confirm {...props} />;
}

export function ReasonSheet(props: ReasonProps): ReactNode {
  return props.visible && <Reason {...props} />;
}

function Confirm({ onConfirm, ...props }: ConfirmProps): ReactNode {
  const form = useForm(z.object({}), {});
  const confirm = form.submit(async () => {
    await onConfirm();
    props.onClose();
  });
  return <Question {...props} onConfirm={confirm} busy={form.busy} problem={form.problem} />;
}

function Reason({
  label,
  initial,
  schema = textInput(),
  onConfirm,
  children,
  ...props
}: ReasonProps): ReactNode {
  const form = useForm(z.object({ reason: schema }), { reason: initial ?? '' });
  const confirm = form.submit(async ({ reason }) => {
    await onConfirm(reason);
    props.onClose();
  });
  return (
    <Question
      {...props}
      onConfirm={confirm}
      busy={form.busy}
      problem={form.problem}
      unsaved={form.dirty}
    >
      {children}
      <TextField label={label} kind="multiline" autoFocus {...form.field('reason')} />
    </Question>
  );
}

function Question({
  title,
  message,
  onClose,
  ...props
}: ConfirmProps & { busy: boolean; problem: unknown; unsaved?: boolean }): ReactNode {
  const t = useT();
  return (
    <Sheet visible title={title} onClose={onClose} unsaved={props.unsaved}>
      {message ? <Text muted>{message}</Text> : null}
      {props.children}
      <ProblemNotice error={props.problem} />
      <Button
        label={props.confirmLabel}
        variant={props.destructive ? 'danger' : 'primary'}
        busy={props.busy}
        needsConnection={props.needsConnection}
        onPress={props.onConfirm}
      />
      <Button label={props.dismissLabel ?? t('common.cancel')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
