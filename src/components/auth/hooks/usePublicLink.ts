import { useFeatures } from '../../../hooks/useFeatures';

/** The link to what needs no sign-in or unlock. */
export function usePublicLink() {
  return useFeatures().find((feature) => feature.welcomeLink)?.welcomeLink;
}
