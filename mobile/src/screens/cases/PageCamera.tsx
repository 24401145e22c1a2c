import type { ReactNode } from 'react';
import { Capture } from '@/components';
import type { Photo } from '@/device/photos';
import { useT } from '@/lang';

interface Props {
  visible: boolean;
  /** How many pages there are so far. Left out for a single retake. */
  count?: number;
  onPhoto: (photo: Photo) => Promise<void>;
  onClose: () => void;
}

export function PageCamera({ count, ...props }: Props): ReactNode {
  const t = useT();
  return (
    <Capture
      {...props}
      purpose="page"
      title={t(count === undefined ? 'cases.page.retake' : 'cases.page.add')}

      specimens={['land-certificate', 'contract']}
      multiple={count !== undefined}
      count={count}
    />
  );
}
