import { CONFIDENT } from '@notary/core/cases/facts';
import type { CaseView, ExtractedField } from '@notary/core/contract/case-view';
import { fieldDefinition, formatFieldValue } from '@notary/core/fields';
import type { ReactNode } from 'react';
import { Card, Fact, MaskedId, Section, Text } from '@/components';
import { useLanguage, useT, useWording } from '@/lang';

/** One card for each asset or person that the papers describe, and one for the terms. */
export function FieldsSection({ view: { fields } }: { view: CaseView }): ReactNode {
  const t = useT();
  const say = useWording();
  if (fields.length === 0) return null;

  const groupOf = ({ key }: ExtractedField): string => {
    const group = fieldDefinition(key)?.group;
    return group ? say(group.label) : t('cases.detail.terms');
  };
  return (
    <Section icon="text-outline" title={t('cases.detail.fields')}>
      {[...new Set(fields.map(groupOf))].map(group => (
        <Card key={group}>
          <Text variant="value" tone="info">
            {group}
          </Text>
          {fields
            .filter(field => groupOf(field) === group)
            .map(field => (
              <FieldFact key={field.id} field={field} />
            ))}
        </Card>
      ))}
    </Section>
  );
}

function FieldFact({
  field: { key, value, confidence, editedBy },
}: {
  field: ExtractedField;
}): ReactNode {
  const t = useT();
  const say = useWording();
  const language = useLanguage();
  const definition = fieldDefinition(key);
  const name = definition ? say(definition.label) : key;
  const unsure = editedBy === null && confidence < CONFIDENT;
  const label = unsure ? `${name} · ${t('cases.detail.unconfirmed')}` : name;
  if (definition?.kind === 'idNumber') {
    return (
      <Fact label={label}>
        <MaskedId value={value} />
      </Fact>
    );
  }
  return (
    <Fact
      label={label}
      value={formatFieldValue(key, value, language)}
      tone={unsure ? 'caution' : undefined}
    />
  );
}
