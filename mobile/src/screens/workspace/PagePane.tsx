import type { CaseView } from '@notary/core/contract/case-view';
import { getPageImage } from '@notary/core/contract/cases';
import { getRecognition } from '@notary/core/contract/recognition';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEndpoint } from '@/api';
import { Column, FilterChips, RemoteImage } from '@/components';
import { useT } from '@/lang';

interface Props {
  view: CaseView;
  pageId: string;
  onPage(pageId: string): void;
}

/** One page at full size and upright, beside the fields on a wide screen. */
export function PagePane({ view, pageId, onPage }: Props): ReactNode {
  const t = useT();
  const [{ width, height }, setSpace] = useState({ width: 0, height: 0 });
  const progress = useEndpoint(getRecognition, { params: { id: view.id } });
  const turn = progress.data?.find(page => page.pageId === pageId)?.turn ?? 0;
  const options = view.pages.map(({ id }, index) => ({
    value: id,
    label: t('workspace.page', { number: index + 1 }),
  }));
  const size = turn % 180 === 0 ? { width, height } : { width: height, height: width };
  return (
    <Column grow>
      <FilterChips
        label={t('workspace.pages')}
        options={options}
        value={pageId}
        onChange={onPage}
      />
      <View style={styles.space} onLayout={event => setSpace(event.nativeEvent.layout)}>
        <RemoteImage
          endpoint={getPageImage}
          input={{ params: { id: view.id, partId: pageId }, query: {} }}
          label={options.find(option => option.value === pageId)?.label ?? ''}
          fit="contain"
          style={{ ...size, position: 'absolute', transform: [{ rotate: `${turn}deg` }] }}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
