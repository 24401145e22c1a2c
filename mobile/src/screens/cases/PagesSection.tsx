import type { CaseView } from '@notary/core/contract/case-view';
import { getPageImage, removePage, reorderPages, retakePage } from '@notary/core/contract/cases';
import type { ReactNode } from 'react';
import { api, queueWrites, refreshAll, upload, useOutbox } from '@/api';
import { RemoteImage } from '@/components';
import type { Photo } from '@/device/photos';
import { useT } from '@/lang';
import { offerOf } from './offers';
import { PageGrid } from './PageGrid';
import type { PageEdits } from './PageSheet';
import { swapped } from './swapped';

/** A case's pages, which the reader can change if the case lets them. New ones go by the outbox. */
export function PagesSection({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const { id } = view;
  const pageIds = view.pages.map(page => page.id);
  const unsent = useOutbox(id)
    .flatMap(batch => batch.steps)
    .filter(step => step.photo && !step.sent).length;
  const pageAt = (index: number): { id: string; partId: string } => ({
    id,
    partId: pageIds[index] ?? '',
  });

  const add = (photo: Photo): Promise<unknown> => {
    const label = t('cases.page.number', { number: pageIds.length + unsent + 1 });
    return queueWrites({ label, caseId: id }, batch => batch.addPage(id, photo, { label }));
  };
  const edits: PageEdits = {
    swap: (index, other) =>
      api(reorderPages, { params: { id }, body: { pageIds: swapped(pageIds, index, other) } }),
    remove: index => api(removePage, { params: pageAt(index) }),
    async retake(index, photo) {
      await api(retakePage, {
        params: pageAt(index),
        body: { fileRef: await upload(photo, 'page') },
      });
      await refreshAll();
    },
  };
  return (
    <PageGrid
      unsent={unsent}
      edits={offerOf(view, 'editPages') && { ...edits, add }}
      pages={pageIds.map(partId => ({
        id: partId,
        draw: ({ size, ...image }) => (
          <RemoteImage
            {...image}
            endpoint={getPageImage}
            input={{ params: { id, partId }, query: { size } }}
            fit={size === 'full' ? 'contain' : 'cover'}
          />
        ),
      }))}
    />
  );
}
