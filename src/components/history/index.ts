import type { AppFeature } from '../../types/feature';
import { HistoryScreen } from './HistoryScreen';

export const historyFeature: AppFeature = { screens: { History: HistoryScreen } };
