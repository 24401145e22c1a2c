import type { CaseView } from '@notary/core/contract/case-view';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Section, Select, Text, type IconName } from '@/components';
import { useT, useWording } from '@/lang';
import { arrangeFields, needsConfirming, type FieldSlot } from './arrange-fields';
import { FieldCard } from './FieldCard';

interface Props {
  view: CaseView;
  /** A field that was read from this page has the focus. */
  onPage(pageId: string): void;
}

export function FieldsForm({ view, onPage }: Props): ReactNode {
  const t = useT();
  const say = useWording();
  const [added, setAdded] = useState<string[]>([]);
  const inputs = useRef(new Map<string, TextInput | null>());
  const { doubtful, forDeed, others, addable } = arrangeFields(view, added);
  const order = [...doubtful, ...forDeed, ...others].map(({ key }) => key);
  const left = doubtful.filter(({ field }) => needsConfirming(field)).length;

  const focusAfter = (key: string): void => {
    const following = order.slice(order.indexOf(key) + 1).map(next => inputs.current.get(next));
    following.find(Boolean)?.focus();
  };
  const section = (title: string, icon: IconName, slots: FieldSlot[], note?: string): ReactNode =>
    slots.length > 0 && (
      <Section title={title} icon={icon}>
        {note && <Text tone="caution">{note}</Text>}
        {slots.map(slot => (
          <FieldCard
            key={slot.key}
            caseId={view.id}
            slot={slot}
            inputRef={input => void inputs.current.set(slot.key, input)}
            onFocus={() => slot.field?.pageId && onPage(slot.field.pageId)}
            onNext={() => focusAfter(slot.key)}
          />
        ))}
      </Section>
    );

  const note = left > 0 ? t('workspace.toCheckLeft', { count: left }) : undefined;
  return (
    <>
      {section(t('workspace.toCheck'), 'warning-outline', doubtful, note)}
      {section(t('workspace.forDeed'), 'document-text-outline', forDeed)}
      {section(t('workspace.others'), 'albums-outline', others)}
      <Select
        label={t('workspace.addField')}
        placeholder={t('workspace.chooseField')}
        options={addable.map(({ key, fullLabel }) => ({ value: key, label: say(fullLabel) }))}
        value=""
        onChange={key => setAdded([...added, key])}
      />
    </>
  );
}
