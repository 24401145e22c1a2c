import { getSpecimen, type Specimen } from '@notary/core/contract/demo';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useIsDemo } from '@/api/connection';
import type { Photo } from '@/device/photos';
import { useT } from '@/lang';
import { Button } from '../Button';
import { Sheet, SheetOption } from '../Sheet';

const SUBJECTS = {
  'seller-id-front': 'seller',
  'seller-id-back': 'seller',
  'seller-selfie': 'seller',
  'buyer-id-front': 'buyer',
  'buyer-id-back': 'buyer',
  'buyer-selfie': 'buyer',
  'land-certificate': 'certificate',
  contract: 'contract',
  'witness-photo': 'witness',
} as const satisfies Record<Specimen, string>;

interface Props {
  specimens: readonly Specimen[];
  disabled: boolean;
  onChoose: (specimen: Specimen) => void;
}

/** Lets a demo be finished without a camera. Outside demo mode it draws nothing. */
export function SpecimenButton({ specimens, disabled, onChoose }: Props): ReactNode {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  const [first, second] = specimens;
  if (!useIsDemo() || !first) return null;
  const label = t('shell.camera.specimen');
  return (
    <>
      <Button
        small
        variant="danger"
        icon="flask-outline"
        label={label}
        disabled={disabled}
        onPress={() => (second ? setChoosing(true) : onChoose(first))}
      />
      <Sheet visible={choosing} title={label} onClose={() => setChoosing(false)}>
        {specimens.map(specimen => (
          <SheetOption
            key={specimen}
            icon="image-outline"
            label={t(`shell.specimens.${SUBJECTS[specimen]}`)}
            onPress={() => {
              setChoosing(false);
              onChoose(specimen);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

export async function fetchSpecimen(name: Specimen): Promise<Photo> {
  const { bytes } = await api(getSpecimen, { params: { name } });
  return { bytes };
}
