import type { AppFeature } from '../../types/feature';
import { PromotionStrip } from './PromotionStrip';

export const promotionsFeature: AppFeature = { HomeCard: PromotionStrip };
