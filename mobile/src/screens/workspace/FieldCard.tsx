import { getFieldStrip, editFields } from '@notary/core/contract/recognition';
import { formatFieldValue, parseFieldValue } from '@notary/core/fields';
import { isProblem, wordingOf } from '@notary/core/problem';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useQueuedCommand } from '@/api';
import { Button, Card, RemoteImage, Row, Select, StatusPill, TextField } from '@/components';
import { useLanguage, useProblemText, useT, useWording } from '@/lang';
import { radius } from '@/theme';
import { needsConfirming, type FieldSlot } from './arrange-fields';

interface Props {
  caseId: string;
  slot: FieldSlot;
  inputRef: Ref<TextInput>;
  onFocus(): void;
  /** The clerk pressed Enter. */
  onNext(): void;
}

/** Leaving a changed field saves it. Enter also confirms an unchanged one, and moves on. */
export function FieldCard({ caseId, slot, inputRef, onFocus, onNext }: Props): ReactNode {
  const t = useT();
  const say = useWording();
  const explain = useProblemText();
  const language = useLanguage();
  const { key, field, kind, choices } = slot;
  const label = say(slot.fullLabel);
  const stored = field?.value ?? '';
  const shown = stored && formatFieldValue(key, stored, language);

  /** What is typed and not yet saved, with the value that it was typed over. */
  const [typing, setTyping] = useState<{ text: string; was: string } | null>(null);
  const [refusal, setRefusal] = useState<string>();
  const edit = useQueuedCommand(editFields, {
    label: () => label,
    detail: ({ body }) => body.fields[0]?.value ?? '',
    caseId,
    quiet: true,
  });

  const save = (text: string, was = stored): boolean => {
    const parsed =
      text.trim() === '' ? { ok: true as const, value: '' } : parseFieldValue(key, text);
    setRefusal(parsed.ok ? undefined : say(wordingOf(parsed.code)));
    if (!parsed.ok || edit.isPending) return parsed.ok;
    const fields = [{ key, value: parsed.value, was }];
    edit.mutate(
      { params: { id: caseId }, body: { fields } },
      {
        onSuccess: reply => reply && setTyping(now => (now?.text === text ? null : now)),
      },
    );
    return true;
  };
  // Once the clerk has been shown someone else's value, Enter overrules it. Leaving never does.
  const overtaken = isProblem(edit.error, 'stale');
  const saveTyped = (): boolean => !typing || save(typing.text, typing.was);
  const confirm = (): boolean => {
    if (typing) return save(typing.text, overtaken ? stored : typing.was);
    return !needsConfirming(field) || save(stored);
  };
  const failure = overtaken
    ? t('workspace.overtaken', { value: shown })
    : edit.error && explain(edit.error);
  const error = refusal ?? failure ?? undefined;

  return (
    <Card tone={needsConfirming(field) ? 'caution' : undefined} testID={`field-${key}`}>
      {field?.region && (
        <RemoteImage
          endpoint={getFieldStrip}
          input={{ params: { id: caseId, partId: field.id } }}
          label={t('workspace.strip', { label })}
          fit="contain"
          style={styles.strip}
        />
      )}
      {choices ? (
        <Select
          label={label}
          placeholder={t('common.none')}
          options={Object.entries(choices).map(([value, name]) => ({ value, label: say(name) }))}
          value={stored}
          onChange={value => save(value)}
          error={error}
        />
      ) : (
        <TextField
          ref={inputRef}
          label={label}
          kind={kind === 'text' ? 'multiline' : 'text'}
          value={typing?.text ?? shown}
          onChange={text => setTyping({ text, was: typing?.was ?? stored })}

          onFocus={onFocus}
          submitBehavior={kind === 'text' ? 'newline' : 'submit'}
          returnKeyType={kind === 'text' ? 'default' : 'next'}
          onBlur={saveTyped}
          onSubmit={() => confirm() && onNext()}
          error={error}
        />
      )}
      <Row spread wrap>
        <FieldState slot={slot} />
        {(needsConfirming(field) || overtaken) && (
          <Button
            small
            variant="secondary"
            label={t('workspace.confirm')}
            busy={edit.isPending}
            onPress={confirm}
          />
        )}
      </Row>
    </Card>
  );
}

function FieldState({ slot: { field, required } }: { slot: FieldSlot }): ReactNode {
  const t = useT();
  if (!field) {
    return (
      required && (
        <StatusPill small tone="info" icon="create-outline" label={t('workspace.missing')} />
      )
    );
  }
  if (field.editedBy) {
    const label = t('workspace.edited', { name: field.editorName ?? '' });
    return <StatusPill small tone="good" icon="checkmark-done" label={label} />;
  }
  // Rounded down, so that nothing under the threshold shows as 85%.
  const percent = Math.floor(field.confidence * 100 + 1e-4);
  return needsConfirming(field) ? (
    <StatusPill small tone="caution" icon="warning" label={t('workspace.doubtful', { percent })} />
  ) : (
    <StatusPill small tone="neutral" icon="scan-outline" label={t('workspace.sure', { percent })} />
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', height: 56, borderRadius: radius.row },
});
