import { createContext, useContext } from 'react';
import type { AppFeature } from '../types/feature';

export const FeaturesContext = createContext<readonly AppFeature[]>([]);

/** Lets a shared screen, such as Home or the receipt, show what other features contribute. */
export function useFeatures(): readonly AppFeature[] {
  return useContext(FeaturesContext);
}
