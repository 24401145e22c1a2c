import type { CaseView } from '@notary/core/contract/case-view';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  BelowTheFold,
  Button,
  CaseStatusChip,
  Hero,
  Loaded,
  Notice,
  OutboxList,
  HeroScreen,
  RoundButton,
} from '@/components';
import { useT } from '@/lang';
import { caseTitle } from '@/screens/cases/case-title';
import { offerOf } from '@/screens/cases/offers';
import { PagesSection } from '@/screens/cases/PagesSection';
import { ParticularsEditor } from '@/screens/cases/ParticularsEditor';
import { useCaseView } from '@/screens/cases/use-case-view';
import { DemoGuide } from '@/screens/demo/DemoGuide';
import { space } from '@/theme';
import { FieldsForm } from './FieldsForm';
import { NextSteps } from './NextSteps';
import { PagePane } from './PagePane';
import { RecognitionCard } from './RecognitionCard';

const SIDE_BY_SIDE_FROM = 900;

export function WorkspaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useT();
  const query = useCaseView();
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const [chosenPage, setChosenPage] = useState<string>();
  const viewCase = (): void => router.navigate(`/cases/${id}`);

  return (
    <HeroScreen
      title={t('workspace.title')}
      wide={wide}
      scroll={false}
      actions={
        <RoundButton icon="information" label={t('workspace.viewCase')} onPress={viewCase} />
      }
    >
      <Loaded query={query}>
        {view => {
          const page = view.pages.find(page => page.id === chosenPage) ?? view.pages[0];
          // One tree at every width, so that turning a tablet loses nothing typed.
          return (
            <View style={styles.panes}>
              {wide && page && <PagePane view={view} pageId={page.id} onPage={setChosenPage} />}
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.pane}
                contentContainerStyle={styles.paneContent}
              >
                <Work view={view} onPage={setChosenPage} onViewCase={viewCase} />
              </ScrollView>
            </View>
          );
        }}
      </Loaded>
    </HeroScreen>
  );
}

interface WorkProps {
  view: CaseView;
  onPage(pageId: string): void;
  onViewCase(): void;
}

function Work({ view, onPage, onViewCase }: WorkProps): ReactNode {
  const t = useT();
  return (
    <>
      <Hero icon="briefcase-outline" title={t(caseTitle(view))} subtitle={view.creatorName}>
        <CaseStatusChip status={view.status} large />
      </Hero>
      <DemoGuide view={view} />
      <OutboxList caseId={view.id} />
      {offerOf(view, 'editFields') ? (
        <>
          <ParticularsEditor view={view} />
          <BelowTheFold>
            <PagesSection view={view} />
            <RecognitionCard view={view} />
            <FieldsForm view={view} onPage={onPage} />
            <NextSteps view={view} />
          </BelowTheFold>
        </>
      ) : (
        <Notice tone="info" message={t('workspace.notInReview')}>
          <Button variant="secondary" label={t('workspace.viewCase')} onPress={onViewCase} />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.xl },
  pane: { flex: 1, marginHorizontal: -space.lg },
  paneContent: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.md },
});
