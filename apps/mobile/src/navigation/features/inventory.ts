import { CountModeScreen } from '../../screens/Inventory/CountModeScreen';
import { ItemDetailScreen } from '../../screens/Inventory/ItemDetailScreen';
import { ShelfValueScreen } from '../../screens/Inventory/ShelfValueScreen';
import { TakeOffScreen } from '../../screens/Inventory/TakeOffScreen';
import { LoanDetailScreen } from '../../screens/Loans/LoanDetailScreen';
import { LoanEditorScreen } from '../../screens/Loans/LoanEditorScreen';
import { LoansScreen } from '../../screens/Loans/LoansScreen';
import { SettleLoanScreen } from '../../screens/Loans/SettleLoanScreen';
import type { InventoryParams } from '../params/inventory';
import type { ScreenTable } from '../screen-table';

export const inventoryScreens: ScreenTable<InventoryParams> = {
  ItemDetail: { component: ItemDetailScreen, path: 'inventory/:productId' },
  CountMode: { component: CountModeScreen, path: 'count' },
  ShelfValue: { component: ShelfValueScreen, path: 'shelf-value' },
  TakeOff: { component: TakeOffScreen, path: 'take-off', parse: { productIds: (text) => text.split(',') } },
  Loans: { component: LoansScreen, path: 'loans' },
  LoanDetail: { component: LoanDetailScreen, path: 'loans/:loanId' },
  LoanEditor: { component: LoanEditorScreen, path: 'loan-editor' },
  SettleLoan: { component: SettleLoanScreen, path: 'loans/:loanId/settle' },
};
