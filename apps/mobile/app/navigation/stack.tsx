import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AlertThresholdScreen } from "@/app/alert-threshold";
import { AlertsScreen } from "@/app/alerts";
import { BillScreen } from "@/app/bill";
import { BillViewerScreen } from "@/app/bill/viewer";
import { EditBillScreen } from "@/app/bill-form/edit";
import { BillReviewScreen } from "@/app/bill-form/review";
import { BillImportScreen } from "@/app/bill-import";
import { BillScanScreen } from "@/app/bill-scan";
import { CertificateScreen } from "@/app/certificate";
import { ConsumptionDayScreen } from "@/app/consumption-day";
import { ConsumptionImportScreen } from "@/app/consumption-import";
import { ContactScreen } from "@/app/contact";
import { CourseScreen } from "@/app/course";
import { FaqScreen } from "@/app/faq";
import { GuideScreen } from "@/app/guide";
import { InverterLinkScreen } from "@/app/inverter-link";
import { LessonScreen } from "@/app/lesson";
import { MeterLinkScreen } from "@/app/meter-link";
import { OfferScreen } from "@/app/offer";
import { PricesScreen } from "@/app/prices";
import { QuizScreen } from "@/app/quiz";
import { SavedPlacesScreen } from "@/app/saved-places";
import { SocialDiscountScreen } from "@/app/social-discount";
import { SavedDesignScreen } from "@/app/solar/saved-design";
import { StationScreen } from "@/app/station";
import { StationGroupScreen } from "@/app/station-group";
import { SupplyScreen } from "@/app/supply";
import { AddSupplyScreen } from "@/app/supply-form/add";
import { EditSupplyScreen } from "@/app/supply-form/edit";
import { AddSupplyFromBillScreen } from "@/app/supply-form/from-bill";
import { TicketsScreen } from "@/app/tickets";
import { DisableTwoFactorScreen } from "@/app/two-factor/disable";
import { EnableTwoFactorScreen } from "@/app/two-factor/enable";

import type { RootStackParams } from "./routes";

export const Stack = createNativeStackNavigator<RootStackParams>();

/** The screens that open over the main tabs. */
export const stackScreens = (
  <>
    <Stack.Screen name="Supply" component={SupplyScreen} />
    <Stack.Screen name="AddSupply" component={AddSupplyScreen} />
    <Stack.Screen name="EditSupply" component={EditSupplyScreen} />
    <Stack.Screen
      name="ConsumptionImport"
      component={ConsumptionImportScreen}
    />
    <Stack.Screen name="Offer" component={OfferScreen} />
    <Stack.Screen name="Prices" component={PricesScreen} />
    <Stack.Screen name="SocialDiscount" component={SocialDiscountScreen} />
    <Stack.Screen name="BillImport" component={BillImportScreen} />
    <Stack.Screen name="BillScan" component={BillScanScreen} />
    <Stack.Screen name="BillReview" component={BillReviewScreen} />
    <Stack.Screen
      name="AddSupplyFromBill"
      component={AddSupplyFromBillScreen}
    />
    <Stack.Screen name="Bill" component={BillScreen} />
    <Stack.Screen name="EditBill" component={EditBillScreen} />
    <Stack.Screen name="BillViewer" component={BillViewerScreen} />
    <Stack.Screen name="MeterLink" component={MeterLinkScreen} />
    <Stack.Screen name="ConsumptionDay" component={ConsumptionDayScreen} />
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="AlertThreshold" component={AlertThresholdScreen} />
    <Stack.Screen name="EnableTwoFactor" component={EnableTwoFactorScreen} />
    <Stack.Screen name="DisableTwoFactor" component={DisableTwoFactorScreen} />
    <Stack.Screen name="InverterLink" component={InverterLinkScreen} />
    <Stack.Screen name="SolarDesign" component={SavedDesignScreen} />
    <Stack.Screen name="Station" component={StationScreen} />
    <Stack.Screen name="StationGroup" component={StationGroupScreen} />
    <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
    <Stack.Screen name="Guide" component={GuideScreen} />
    <Stack.Screen name="Course" component={CourseScreen} />
    <Stack.Screen name="Lesson" component={LessonScreen} />
    <Stack.Screen name="Quiz" component={QuizScreen} />
    <Stack.Screen name="Certificate" component={CertificateScreen} />
    <Stack.Screen name="Faq" component={FaqScreen} />
    <Stack.Screen name="Contact" component={ContactScreen} />
    <Stack.Screen name="Tickets" component={TicketsScreen} />
  </>
);
