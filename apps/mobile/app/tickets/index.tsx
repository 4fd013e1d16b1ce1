import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { QueryState } from "@/components/query-state";
import { ListContent } from "@/components/screen/list-content";
import { Screen } from "@/components/screen/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { useApi } from "@/lib/runtime";

import { TicketCard } from "./_/ticket-card";

export function TicketsScreen({ navigation }: ScreenProps<"Tickets">) {
  const { t } = useTranslation();
  const ticketsQuery = useApi().useQuery("get", "/tickets");
  const openContactForm = () => navigation.navigate("Contact", {});
  return (
    <Screen
      title={t("support.tickets.title")}
      action={
        <IconButton
          icon="create-outline"
          label={t("support.tickets.create")}
          onPress={openContactForm}
        />
      }
    >
      <QueryState query={ticketsQuery}>
        {tickets => (
          <ListContent
            data={tickets}
            keyExtractor={ticket => ticket.id}
            renderItem={({ item }) => <TicketCard ticket={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="file-tray-outline"
                title={t("support.tickets.empty.title")}
                message={t("support.tickets.empty.message")}
              >
                <Button
                  icon="mail-outline"
                  label={t("support.contact.title")}
                  onPress={openContactForm}
                />
              </EmptyState>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
