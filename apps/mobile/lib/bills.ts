import type { UseQueryResult } from "@tanstack/react-query";

import type { ApiClient } from "@/lib/api/client";
import type { Download } from "@/lib/api/download";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";

type Bill = Schemas["Bill"];

/** A bill's own screen reads this list too, so every listed bill opens offline. */
export function useBillsQuery(
  supplyId: string,
): UseQueryResult<Bill[], unknown> {
  return useApi().useQuery("get", "/bills", {
    params: { query: { supply_id: supplyId } },
  });
}

export function getSupplyBillsDirectory(supplyId: string): string {
  return `bills/${supplyId}`;
}

export function getBillDirectory(bill: Bill): string {
  return `${getSupplyBillsDirectory(bill.supply_id)}/${bill.id}`;
}

export function buildFileDownload(client: ApiClient, bill: Bill): Download {
  return {
    path: `${getBillDirectory(bill)}/${bill.file_name}`,
    mimeType: bill.content_type,
    sendRequest: () =>
      client.GET("/bills/{bill_id}/file", {
        params: { path: { bill_id: bill.id } },
        parseAs: "arrayBuffer",
      }),
  };
}

export function buildPageDownload(
  client: ApiClient,
  bill: Bill,
  pageIndex: number,
): Download {
  return {
    path: `${getBillDirectory(bill)}/page-${pageIndex}.jpg`,
    mimeType: "image/jpeg",
    sendRequest: () =>
      client.GET("/bills/{bill_id}/pages/{page_index}", {
        params: { path: { bill_id: bill.id, page_index: pageIndex } },
        parseAs: "arrayBuffer",
      }),
  };
}
