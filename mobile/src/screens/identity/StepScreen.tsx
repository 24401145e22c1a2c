import type { ComponentProps, ReactNode } from 'react';
import { Group, NeedsConnection, Screen, SignOutButton } from '@/components';
import { useUser } from '@/stores/session';
import { CounterVisit } from './CounterVisit';

interface Props extends ComponentProps<typeof Screen> {
  /** Rows for taking a photo again. */
  retakes?: ReactNode[];
}

/** A step of registration with its ways out. Someone not yet verified has no screen to go back to. */
export function StepScreen({ retakes, children, ...screen }: Props): ReactNode {
  const isNew = useUser()?.ekycStatus !== 'verified';
  return (
    <Screen {...screen} onBack={isNew ? null : undefined}>
      <NeedsConnection />
      {children}
      <Group>
        {retakes}
        <CounterVisit />
      </Group>
      {isNew && <SignOutButton />}
    </Screen>
  );
}
