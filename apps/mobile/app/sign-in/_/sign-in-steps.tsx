import { useState } from "react";

import type { Schemas } from "@/lib/api/types";
import { useRuntime } from "@/lib/runtime";

import { ChallengeForm } from "./challenge-form";
import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";
import { ProviderButtons } from "./provider-buttons";

type Step =
  { name: "email" } | { name: "code" } | { name: "challenge"; token: string };

export function SignInSteps() {
  const { session } = useRuntime();
  const [email, setEmail] = useState("");
  const [step, setStep] = useState<Step>({ name: "email" });

  function showEmailForm(): void {
    setStep({ name: "email" });
  }

  function showCodeForm(sentTo: string): void {
    setEmail(sentTo);
    setStep({ name: "code" });
  }

  async function handleResult(result: Schemas["SignInResult"]): Promise<void> {
    if ("challenge_token" in result) {
      setStep({ name: "challenge", token: result.challenge_token });
    } else {
      await session.saveTokens(result);
    }
  }

  switch (step.name) {
    case "email":
      return (
        <>
          <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
          <ProviderButtons onResult={handleResult} />
        </>
      );
    case "code":
      return (
        <CodeForm
          email={email}
          onResult={handleResult}
          onChangeEmail={showEmailForm}
        />
      );
    case "challenge":
      return (
        <ChallengeForm
          challengeToken={step.token}
          onResult={handleResult}
          onRestart={showEmailForm}
        />
      );
  }
}
