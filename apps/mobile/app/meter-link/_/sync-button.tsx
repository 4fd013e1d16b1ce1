import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { useApi } from "@/lib/runtime";

type SyncButtonProps = { supplyId: string; label: string; isRunning: boolean };

export function SyncButton({ supplyId, label, isRunning }: SyncButtonProps) {
  const requestSync = useApi().useMutation(
    "post",
    "/supplies/{supply_id}/meter/syncs",
  );
  return (
    <>
      <ErrorNotice error={requestSync.error} />
      <Button
        needsServer
        variant="outline"
        icon="sync-outline"
        label={label}
        isLoading={isRunning || requestSync.isPending}
        onPress={() =>
          requestSync.mutate({ params: { path: { supply_id: supplyId } } })
        }
      />
    </>
  );
}
