import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { createQueryClient, persistOptions } from "@/lib/query-cache";
import { buildBill } from "@/tests/support/bill-factories";
import { buildComparison, buildOffer } from "@/tests/support/factories";
import { readPersistedCache } from "@/tests/support/persisted-cache";

const UUID = "00000000-0000-4000-8000-000000000000";
const OFFER = buildOffer({ tariff_id: UUID, logo_url: `/logos/${UUID}.png` });
const COMPARISON = buildComparison({ offers: Array(500).fill(OFFER) });
const BILLS = Array(36).fill(buildBill());
const CHART_PAGE = { hours: Array(8760).fill(0.123) };
const SAVED_PLACES_KEY = ["get", "/saved-places"];

function buildComparisonKey(supplyId) {
  return ["post", "/comparisons", { body: { supply_id: supplyId } }];
}

function buildListKey(path, query) {
  return ["get", path, { params: { query } }];
}

/** The saved places are the oldest query, and 100 earlier chart pages are the newest. */
function createLargeClient(supplyCount) {
  const queryClient = createQueryClient();
  let updatedAt = 0;
  const addQuery = (queryKey, data) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: ++updatedAt });

  addQuery(SAVED_PLACES_KEY, ["place"]);
  for (let supply_id = 1; supply_id <= supplyCount; supply_id++) {
    addQuery(buildComparisonKey(supply_id), COMPARISON);
    addQuery(buildListKey("/bills", { supply_id }), BILLS);
    addQuery(buildListKey("/consumption", { supply_id }), CHART_PAGE);
  }
  for (let date = 1; date <= 100; date++) {
    addQuery(buildListKey("/consumption", { supply_id: 1, date }), CHART_PAGE);
  }
  return queryClient;
}

function saveClient(queryClient) {
  return persistQueryClientSave({ ...persistOptions, queryClient });
}

async function restartClient(previousClient, options = {}) {
  await saveClient(previousClient);
  return restoreClient(options);
}

async function restoreClient(options = {}) {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({
    ...persistOptions,
    ...options,
    queryClient,
  });
  return queryClient;
}

function countQueries(queryClient, queryKey) {
  return queryClient.getQueriesData({ queryKey }).length;
}

beforeEach(() => restoreClient());

test("chart pages evict no comparison, bill, latest reading or saved place of 12 supplies", async () => {
  const queryClient = await restartClient(createLargeClient(12));

  expect(countQueries(queryClient, ["post", "/comparisons"])).toBe(12);
  expect(countQueries(queryClient, ["get", "/bills"])).toBe(12);
  expect(
    queryClient.getQueryData(buildListKey("/consumption", { supply_id: 1 })),
  ).toEqual(CHART_PAGE);
  expect(queryClient.getQueryData(SAVED_PLACES_KEY)).toEqual(["place"]);
});

test("the oldest comparisons are evicted before any bill", async () => {
  const queryClient = await restartClient(createLargeClient(30));

  expect(countQueries(queryClient, ["get", "/bills"])).toBe(30);
  expect(countQueries(queryClient, buildComparisonKey(1))).toBe(0);
  expect(countQueries(queryClient, buildComparisonKey(30))).toBe(1);
});

test("the stored cache stays within its limit", async () => {
  await saveClient(createLargeClient(30));

  expect((await readPersistedCache()).length).toBeLessThan(4_000_000);
});

test("a response that Android could not read back is not stored", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["large"], "x".repeat(2_100_000));

  await saveClient(queryClient);

  expect(await readPersistedCache()).toBe("");
});

test("only a changed query is written again", async () => {
  const queryClient = await restartClient(createLargeClient(1));
  await saveClient(queryClient);

  queryClient.setQueryData(SAVED_PLACES_KEY, ["other"]);
  await saveClient(queryClient);

  expect(AsyncStorage.multiSet).toHaveBeenLastCalledWith([
    ['query-cache:["get","/saved-places"]', expect.stringContaining("other")],
  ]);
});

test("clearing the cache removes its rows", async () => {
  const queryClient = await restartClient(createLargeClient(1));

  queryClient.clear();
  await saveClient(queryClient);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("another app version discards the stored cache", async () => {
  await restartClient(createLargeClient(1), { buster: "99.0.0" });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
