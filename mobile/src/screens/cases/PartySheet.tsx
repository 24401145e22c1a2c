import { PartyInput } from '@notary/core/contract/cases';
import { Capacity } from '@notary/core/model';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useAction } from '@/api';
import { Button, ProblemNotice, Select, Sheet, Text, TextField } from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';

const PartyForm = PartyInput.extend({
  capacity: z.union([Capacity, z.literal('').transform(() => undefined)]),
});

interface Props {
  /** The party to correct. Without one, the sheet adds a party. */
  party?: { idNumber: string; phone: string; capacity?: Capacity | null };
  capacities: Capacity[];
  hint?: string;
  onSave: (input: PartyInput) => unknown;
  onRemove?: () => Promise<unknown>;
  onClose: () => void;
}

/** Mount it to show it, so that each opening starts from the party as they are then. */
export function PartySheet({
  party,
  capacities,
  hint,
  onSave,
  onRemove,
  onClose,
}: Props): ReactNode {
  const t = useT();
  const { idNumber = '', phone = '' } = party ?? {};
  const capacity = capacities.find(one => one === party?.capacity) ?? '';
  const form = useForm(PartyForm, { idNumber, phone, capacity });
  const [removing, setRemoving] = useState(false);
  const remove = useAction(async () => onRemove?.(), { quiet: true, onSuccess: onClose });
  const save = form.submit(async input => {
    await onSave(input);
    onClose();
  });
  const options: { value: Capacity | ''; label: string }[] = [
    { value: '', label: t('cases.party.noCapacity') },
    ...capacities.map(value => ({ value, label: t(`model.capacity.${value}`) })),
  ];

  return (
    <Sheet
      visible
      title={t(party ? 'cases.party.change' : 'cases.party.add')}
      unsaved={form.dirty}
      onClose={onClose}
    >
      {hint !== undefined && <Text muted>{hint}</Text>}
      <TextField label={t('common.idNumber')} kind="digits" {...form.field('idNumber')} />
      <TextField label={t('common.phone')} kind="phone" onSubmit={save} {...form.field('phone')} />
      <Select label={t('cases.party.capacity')} options={options} {...form.field('capacity')} />
      <ProblemNotice error={form.problem ?? remove.error} />
      <Button label={t(party ? 'common.save' : 'common.add')} busy={form.busy} onPress={save} />
      {onRemove && (
        <Button
          variant={removing ? 'danger' : 'plain'}
          label={t(removing ? 'cases.party.removeConfirm' : 'cases.party.remove')}
          busy={remove.isPending}
          onPress={() => (removing ? remove.mutate() : setRemoving(true))}
        />
      )}
    </Sheet>
  );
}
