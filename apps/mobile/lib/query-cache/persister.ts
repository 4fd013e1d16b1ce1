import AsyncStorage from "@react-native-async-storage/async-storage";
import type {
  PersistedClient,
  Persister,
} from "@tanstack/react-query-persist-client";

import { createSerialQueue } from "@/lib/serial-queue";

import { compareQueries, type PersistedQuery } from "./priority";

export const ROW_KEY_PREFIX = "query-cache:";
// Android cannot read back a row above 2 MB, and its database holds 6 MB.
const MAX_ROW_LENGTH = 1_500_000;
const MAX_TOTAL_LENGTH = 4_000_000;

type RowValue = { buster: string; query: PersistedQuery };
type Row = { json: string; query: PersistedQuery };

/** Stores each query in its own AsyncStorage row, and writes only the rows that change. */
export class QueryPersister implements Persister {
  private readonly enqueueTask = createSerialQueue();
  private rowsByKey = new Map<string, Row>();
  private storedJsonByKey = new Map<string, string>();
  private pendingClient: PersistedClient | null = null;

  persistClient(client: PersistedClient): Promise<void> {
    // Every cache event calls this, and only the latest state needs writing.
    this.pendingClient = client;
    return this.enqueueTask(() => this.writePendingClient());
  }

  async restoreClient(): Promise<PersistedClient | undefined> {
    this.storedJsonByKey = new Map();
    for (const [key, json] of await AsyncStorage.multiGet(
      await listRowKeys(),
    )) {
      if (json) this.storedJsonByKey.set(key, json);
    }
    const values = [...this.storedJsonByKey.values()].map(
      (json): RowValue => JSON.parse(json),
    );
    if (!values[0]) return undefined;
    return {
      buster: values[0].buster,
      timestamp: Date.now(),
      clientState: { mutations: [], queries: values.map(({ query }) => query) },
    };
  }

  removeClient(): Promise<void> {
    return this.enqueueTask(async () => {
      this.storedJsonByKey = new Map();
      await AsyncStorage.multiRemove(await listRowKeys());
    });
  }

  private async writePendingClient(): Promise<void> {
    if (!this.pendingClient) return;
    this.rowsByKey = buildRows(this.pendingClient, this.rowsByKey);
    this.pendingClient = null;

    const jsonByKey = selectRowsWithinLimits(this.rowsByKey);
    const removedKeys = [...this.storedJsonByKey.keys()].filter(
      key => !jsonByKey.has(key),
    );
    const changedEntries = [...jsonByKey].filter(
      ([key, json]) => this.storedJsonByKey.get(key) !== json,
    );
    // Removing comes first, to free the space.
    if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
    if (changedEntries.length > 0) await AsyncStorage.multiSet(changedEntries);
    this.storedJsonByKey = jsonByKey;
  }
}

async function listRowKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(ROW_KEY_PREFIX));
}

/** Returns the rows in order of priority. An unchanged query is not serialized again. */
function buildRows(
  { buster, clientState }: PersistedClient,
  previousRows: Map<string, Row>,
): Map<string, Row> {
  const rows = new Map<string, Row>();
  for (const query of [...clientState.queries].sort(compareQueries)) {
    const key = ROW_KEY_PREFIX + query.queryHash;
    const previousRow = previousRows.get(key);
    const json =
      previousRow && hasSameData(previousRow.query, query)
        ? previousRow.json
        : JSON.stringify({ buster, query } satisfies RowValue);
    rows.set(key, { json, query });
  }
  return rows;
}

function hasSameData(first: PersistedQuery, second: PersistedQuery): boolean {
  return (["data", "dataUpdatedAt", "isInvalidated"] as const).every(
    name => first.state[name] === second.state[name],
  );
}

function selectRowsWithinLimits(rows: Map<string, Row>): Map<string, string> {
  const jsonByKey = new Map<string, string>();
  let remainingLength = MAX_TOTAL_LENGTH;
  for (const [key, { json }] of rows) {
    const length = key.length + json.length;
    if (length > Math.min(MAX_ROW_LENGTH, remainingLength)) continue;
    jsonByKey.set(key, json);
    remainingLength -= length;
  }
  return jsonByKey;
}
