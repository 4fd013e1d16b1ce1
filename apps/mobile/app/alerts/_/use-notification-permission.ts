import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/lib/runtime";
import type { NotificationPermission } from "@/lib/service-types/notifier";

type PermissionState = {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
};

/** Rereads the permission when the app regains focus, as on return from the system settings. */
export function useNotificationPermission(): PermissionState {
  const { notifier } = useServices();
  const permissionQuery = useQuery({
    queryKey: ["notification-permission"],
    queryFn: () => notifier.getPermission(),
    networkMode: "always",
    staleTime: 0,
    gcTime: 0,
  });

  async function requestPermission(): Promise<void> {
    await notifier.requestPermission();
    await permissionQuery.refetch();
  }

  return { permission: permissionQuery.data, requestPermission };
}
