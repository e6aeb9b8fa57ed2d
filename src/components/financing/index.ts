import type { AppFeature } from '../../types/feature';
import { ApplicationScreen } from './applications/ApplicationScreen';
import { ApplicationsScreen } from './applications/ApplicationsScreen';
import { GoldInstalmentScreen } from './apply/GoldInstalmentScreen';
import { GoldPawnScreen } from './apply/GoldPawnScreen';
import { MultipurposeScreen } from './apply/MultipurposeScreen';
import { VehicleScreen } from './apply/VehicleScreen';
import { InstalmentContractScreen } from './contracts/InstalmentContractScreen';
import { contractPresenters } from './contracts/presenters';
import { FinancingScreen } from './FinancingScreen';
import { FinancingsScreen } from './FinancingsScreen';
import { PawnPartPaymentScreen } from './pawns/PawnPartPaymentScreen';
import { PawnScreen } from './pawns/PawnScreen';
import { pawnPresenters } from './pawns/presenters';

export const financingFeature: AppFeature = {
  tab: {
    name: 'Financing',
    icon: 'hand-coin-outline',
    activeIcon: 'hand-coin',
    Screen: FinancingScreen,
  },
  screens: {
    GoldPawn: GoldPawnScreen,
    GoldInstalment: GoldInstalmentScreen,
    MultipurposeFinancing: MultipurposeScreen,
    VehicleFinancing: VehicleScreen,
    FinancingApplications: ApplicationsScreen,
    FinancingApplication: ApplicationScreen,
    Financings: FinancingsScreen,
    InstalmentContract: InstalmentContractScreen,
    Pawn: PawnScreen,
    PawnPartPayment: PawnPartPaymentScreen,
  },
  presenters: { ...contractPresenters, ...pawnPresenters },
};
