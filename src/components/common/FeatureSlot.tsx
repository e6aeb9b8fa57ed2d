import { ErrorBoundary } from 'react-error-boundary';
import { useFeatures } from '../../hooks/useFeatures';

type SlotName = 'HomeHeaderAction' | 'HomeCard' | 'WorshipCard' | 'SessionEffect' | 'AppEffect';

/** Renders what each feature contributes under `name`. A fault hides only its own part. */
export function FeatureSlot({ name }: { name: SlotName }) {
  return useFeatures().map(({ [name]: Contribution }, index) =>
    Contribution ? (
      <ErrorBoundary key={index} fallback={null}>
        <Contribution />
      </ErrorBoundary>
    ) : null
  );
}
