import { BillScreen } from "@/app/bill";
import { BillViewerScreen } from "@/app/bill/viewer";
import { EditBillScreen } from "@/app/bill-form/edit";
import { BillReviewScreen } from "@/app/bill-form/review";
import { BillImportScreen } from "@/app/bill-import";
import { BillScanScreen } from "@/app/bill-scan";
import { AddSupplyFromBillScreen } from "@/app/supply-form/from-bill";
import type { Schemas } from "@/lib/api/types";

export type BillsParams = {
  BillImport: { supplyId?: string };
  BillScan: { supplyId?: string };
  BillReview: { supplyId?: string; draft?: Schemas["BillDraftResult"] };
  AddSupplyFromBill: {
    draft: Schemas["BillDraftResult"];
    bill: Schemas["BillCreateRequest"];
  };
  Bill: { supplyId: string; billId: string };
  EditBill: { bill: Schemas["Bill"] };
  BillViewer: { bill: Schemas["Bill"] };
};

/** Route name to screen component. */
export const billsScreens = {
  BillImport: BillImportScreen,
  BillScan: BillScanScreen,
  BillReview: BillReviewScreen,
  AddSupplyFromBill: AddSupplyFromBillScreen,
  Bill: BillScreen,
  EditBill: EditBillScreen,
  BillViewer: BillViewerScreen,
};
