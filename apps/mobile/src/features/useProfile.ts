import { createContext, useContext } from 'react';
import type { Profile } from '../replies';

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile works only after the first sync');
  return profile;
}
