import { useUserScope } from '@presentation/context/app-context';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { LockedPersonality } from './locked-personality';
import { UnlockedPersonality } from './unlocked-personality';

export function PersonalityScreen(): ReactNode {
  const type = useStore(useUserScope().journal, (state) => state.personality?.type);
  return type ? <UnlockedPersonality type={type} /> : <LockedPersonality />;
}
