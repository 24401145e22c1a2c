import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ImageStyle } from 'react-native';
import { useAction } from '@/api';
import { Button, ProblemNotice, RoundButton, Row, Sheet } from '@/components';
import type { Photo } from '@/device/photos';
import { useT } from '@/lang';
import { PageCamera } from './PageCamera';

export type DrawPage = (how: {
  size: 'thumbnail' | 'full';
  label: string;
  style: ImageStyle;
}) => ReactNode;

export interface PageEdits {
  swap: (index: number, other: number) => Promise<unknown>;
  retake: (index: number, photo: Photo) => Promise<unknown>;
  remove: (index: number) => Promise<unknown>;
}

interface Props {
  index: number;
  count: number;
  draw: DrawPage;
  edits: PageEdits | undefined;
  /** Turns to another page, or closes the sheet. */
  onShow: (index: number | null) => void;
}

export function PageSheet({ index, count, draw, edits, onShow }: Props): ReactNode {
  const t = useT();
  const { height } = useWindowDimensions();
  const [zoomed, setZoomed] = useState(false);
  const label = t('cases.page.number', { number: index + 1 });
  const frame = { height: height * (edits ? 0.42 : 0.6) };

  return (
    <Sheet visible title={label} onClose={() => onShow(null)}>
      {zoomed ? (
        <ScrollView nestedScrollEnabled style={frame}>
          <ScrollView horizontal>{draw({ size: 'full', label, style: styles.zoomed })}</ScrollView>
        </ScrollView>
      ) : (
        draw({ size: 'full', label, style: { ...frame, width: '100%' } })
      )}
      <Row spread>
        <RoundButton
          icon="chevron-back"
          label={t('cases.page.previous')}
          onPress={() => onShow((index + count - 1) % count)}
        />
        <Button
          small
          variant="plain"
          icon={zoomed ? 'contract-outline' : 'expand-outline'}
          label={t(zoomed ? 'cases.page.zoomOut' : 'cases.page.zoomIn')}
          onPress={() => setZoomed(!zoomed)}
        />
        <RoundButton
          icon="chevron-forward"
          label={t('cases.page.next')}
          onPress={() => onShow((index + 1) % count)}
        />
      </Row>
      {edits && (
        <EditButtons key={index} index={index} count={count} edits={edits} onShow={onShow} />
      )}
    </Sheet>
  );
}

function EditButtons({
  index,
  count,
  edits,
  onShow,
}: Omit<Props, 'draw'> & { edits: PageEdits }): ReactNode {
  const t = useT();
  const [retaking, setRetaking] = useState(false);
  const [removing, setRemoving] = useState(false);
  const change = useAction(
    async (to: number | null) => {
      await (to === null ? edits.remove(index) : edits.swap(index, to));
      onShow(to);
    },
    { quiet: true },
  );
  const common = { small: true, variant: 'secondary', disabled: change.isPending } as const;
  return (
    <>
      <ProblemNotice error={change.error} />
      <Row wrap>
        {index > 0 && (
          <Button
            {...common}
            label={t('cases.page.earlier')}
            onPress={() => change.mutate(index - 1)}
          />
        )}
        {index < count - 1 && (
          <Button
            {...common}
            label={t('cases.page.later')}
            onPress={() => change.mutate(index + 1)}
          />
        )}
        <Button
          {...common}
          icon="camera-outline"
          label={t('cases.page.retake')}
          onPress={() => setRetaking(true)}
        />
        <Button
          {...common}
          icon="trash-outline"
          variant={removing ? 'danger' : 'secondary'}
          label={t(removing ? 'cases.page.removeConfirm' : 'cases.page.remove')}
          onPress={() => (removing ? change.mutate(null) : setRemoving(true))}
        />
      </Row>
      <PageCamera
        visible={retaking}
        onPhoto={async photo => {
          await edits.retake(index, photo);
          setRetaking(false);
        }}
        onClose={() => setRetaking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ zoomed: { width: 1000, height: 1400 } });
