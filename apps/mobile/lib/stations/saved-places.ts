import { useMutation } from "@tanstack/react-query";

import { getErrorMessage } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { useRuntime } from "@/lib/runtime";
import { showToast } from "@/lib/toast";

import { getStationKey, isSameStation, type Station } from "./station";

export type SavedPlace = Schemas["SavedPlaceEntry"];

const MUTATION_ID = "saved-places";

export function buildSavedPlace(station: Station): SavedPlace {
  const { kind, external_id, name, lat, lon } = station;
  return { kind, external_id, name, lat, lon, station };
}

type SavedPlaceChange = { place: SavedPlace; isSaved: boolean };

/** The returned function changes the list at once, and reverts it if the request fails. */
export function useChangeSavedPlace(): (change: SavedPlaceChange) => void {
  const { api, client, queryClient, session } = useRuntime();
  const { queryKey } = api.queryOptions("get", "/saved-places");

  function updateList({ place, isSaved }: SavedPlaceChange): void {
    queryClient.setQueryData<SavedPlace[]>(
      queryKey,
      (places = []) => {
        const otherPlaces = places.filter(
          other => !isSameStation(other, place),
        );
        return isSaved ? [place, ...otherPlaces] : otherPlaces;
      },
      { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
    );
  }

  async function sendChange({
    place,
    isSaved,
  }: SavedPlaceChange): Promise<void> {
    const path = "/saved-places/{kind}/{external_id}";
    const init = { params: { path: getStationKey(place) } };
    const { error, response } = await (isSaved
      ? client.PUT(path, init)
      : client.DELETE(path, init));
    const isAlreadyRemoved = !isSaved && response.status === 404;
    if (!response.ok && !isAlreadyRemoved) throw error;
  }

  return useMutation({
    mutationKey: [MUTATION_ID],
    // Requests run in the order of the presses.
    scope: { id: MUTATION_ID },
    // No other query depends on the saved places.
    meta: { isReadOnly: true },
    mutationFn: sendChange,
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey });
      updateList(change);
    },
    onError(error, { place, isSaved }) {
      // The end of a session has cleared the cache, and it must stay empty.
      if (!session.isSignedIn()) return;
      updateList({ place, isSaved: !isSaved });
      showToast(getErrorMessage(error));
    },
    onSettled() {
      // An earlier refetch would undo the changes that are still pending.
      if (queryClient.isMutating({ mutationKey: [MUTATION_ID] }) === 1)
        queryClient.invalidateQueries({ queryKey });
    },
  }).mutate;
}
