import type { Schemas } from '../../services/api';

export type Product = Schemas['FinancingProduct'];
export type Application = Schemas['FinancingApplicationResponse'];
export type ApplicationStatus = Schemas['FinancingApplicationStatus'];
export type Catalog = Schemas['FinancingCatalog'];
export type Order = Application['order'];
export type OrderOf<Name extends Product> = Extract<Order, { product: Name }>;
export type InstalmentTerms = Schemas['InstalmentTerms'];
export type PawnTerms = Schemas['PawnTerms'];
export type InstalmentContract = Schemas['InstalmentContractResponse'];
export type Pawn = Schemas['PawnResponse'];
export type Financing = Schemas['FinancingPage']['items'][number];
