import { DemoProviders, getDemoProviders, setDemoProviders } from '@notary/core/contract/demo';
import type { ReactNode } from 'react';
import { useCommand, useEndpoint } from '@/api';
import { Column, Segmented, Text } from '@/components';
import { useT } from '@/lang';
import { space } from '@/theme';

/** How the demo's stand-in for the authority answers. */
export function AuthorityControl(): ReactNode {
  const t = useT();
  const { data } = useEndpoint(getDemoProviders);
  const choose = useCommand(setDemoProviders);
  if (!data) return null;
  return (
    <Column gap={space.xs}>
      <Text variant="label" muted>
        {t('sync.demo')}
      </Text>
      <Segmented
        label={t('sync.demo')}
        options={DemoProviders.shape.authority.options.map(value => ({
          value,
          label: t(`sync.authority.${value}`),
        }))}
        value={data.authority}
        onChange={authority => choose.mutate({ body: { authority } })}
      />
    </Column>
  );
}
