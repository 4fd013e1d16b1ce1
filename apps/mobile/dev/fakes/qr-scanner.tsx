import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Input } from "@/components/ui/input";
import type { QrScanner, QrViewfinderProps } from "@/lib/service-types/camera";

const SAMPLE_QR_TEXT = [
  "https://comparador.cnmc.gob.es/comparador/QRE?cp=28001&cups=ES0021000000000001RK",
  "com=R2-515&tc=E0&tf=N&iniF=2026-10-31&finF=2026-11-30&imp=95.26",
  "pP1=4.6&pP2=4.6&pmaxP1=3.9&pmaxP2=3.1&prP1=39.42&prP2=16.79&impPot=21.25",
  "cfP1=80&cfP2=70&cfP3=150&prE1=0.242&prE2=0.178&prE3=0.136&impEner=52.22",
  "iniA=2025-11-30&caP1=1000&caP2=900&caP3=1750&finContrato=2027-05-31",
].join("&");

/** Reports typed text as a scanned code. */
function Viewfinder({ onScan }: QrViewfinderProps) {
  const [text, setText] = useState(SAMPLE_QR_TEXT);
  return (
    <View style={{ width: "60%", margin: "auto", gap: 12 }}>
      <Input aria-label="QR text" value={text} onChangeText={setText} />
      <Button variant="accent" label="Fake scan" onPress={() => onScan(text)} />
    </View>
  );
}

export const fakeQrScanner: QrScanner = {
  requestPermission: async () => true,
  Viewfinder,
};
