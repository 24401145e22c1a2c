import { MAX_PAGES } from '@notary/core/photos';
import { Problem } from '@notary/core/problem';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Section, Tappable, Text } from '@/components';
import type { Photo } from '@/device/photos';
import { useT } from '@/lang';
import { radius, space, useTheme } from '@/theme';
import { PageCamera } from './PageCamera';
import { PageSheet, type DrawPage, type PageEdits } from './PageSheet';

/** Each page that shows is a request and a picture, and fifty would bury what lies under them. */
const FIRST_PAGES = 6;

interface Props {
  pages: { id: string; draw: DrawPage }[];
  /** Left out where the pages are only for reading. */
  edits?: PageEdits & { add: (photo: Photo) => Promise<unknown> };
  /** Pages that wait in the outbox. They count toward the limit. */
  unsent?: number;
}

export function PageGrid({ pages, edits, unsent = 0 }: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const [shown, setShown] = useState<number | null>(null);
  const [adding, setAdding] = useState(false);
  const [all, setAll] = useState(false);
  const listed = all ? pages : pages.slice(0, FIRST_PAGES);
  const count = pages.length + unsent;
  const full = count >= MAX_PAGES ? new Problem('too_many_pages') : null;
  const page = shown === null ? undefined : pages[shown];

  return (
    <Section
      icon="images-outline"
      title={t('cases.page.title')}
      action={count > 0 && <Text muted>{t('cases.page.count', { count })}</Text>}
    >
      {count === 0 && <Text muted>{t('cases.page.none')}</Text>}
      {pages.length > 0 && (
        <View style={styles.grid}>
          {listed.map(({ id, draw }, index) => {
            const label = t('cases.page.number', { number: index + 1 });
            return (
              <Tappable key={id} label={label} style={styles.cell} onPress={() => setShown(index)}>
                <View
                  style={[
                    styles.frame,
                    { borderColor: colors.border, backgroundColor: colors.card },
                  ]}
                >
                  {draw({ size: 'thumbnail', label, style: styles.image })}
                </View>
                <Text variant="label" muted center>
                  {index + 1}
                </Text>
              </Tappable>
            );
          })}
        </View>
      )}
      {listed.length < pages.length && (
        <Button variant="plain" label={t('shell.more')} onPress={() => setAll(true)} />
      )}
      {edits && (
        <>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('cases.page.add')}
            closed={full?.wording}
            onPress={() => {
              setAll(true);
              setAdding(true);
            }}
          />
          <PageCamera
            visible={adding}
            count={count}
            onPhoto={async photo => {
              if (full) throw full;
              await edits.add(photo);
            }}
            onClose={() => setAdding(false)}
          />
        </>
      )}
      {page && shown !== null && (
        <PageSheet
          index={shown}
          count={pages.length}
          draw={page.draw}
          edits={edits}
          onShow={setShown}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { width: 100, gap: space.xs },
  frame: { height: 132, borderRadius: radius.row, borderWidth: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
