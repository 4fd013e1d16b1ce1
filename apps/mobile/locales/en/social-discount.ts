export const socialDiscount = {
  title: "Social discount",
  teaser: "Check whether you qualify for it",
  introduction:
    "It's a discount on the regulated electricity tariff (PVPC). We don't store your answers.",
  household: "Your household",
  situation: "Your situation",
  adults: "Adults",
  minors: "Minors",
  minorsHint: "One adult with minors counts as a single-parent family.",
  income: "Household income per year (€)",
  incomeHint: "The total for everyone who lives with you.",
  countRequired: "Enter how many people.",
  circumstances: {
    is_main_residence: {
      label: "It's my main home",
      hint: "And the contract is in a person's name.",
    },
    is_large_family: {
      label: "Large family",
      hint: "With a valid certificate.",
    },
    has_minimum_pension: {
      label: "Minimum pension",
      hint: "Every earner has the minimum retirement or disability pension, and other income is at most €500 a year.",
    },
    has_minimum_living_income: {
      label: "Minimum living income",
      hint: "Someone in the household receives it.",
    },
    has_special_circumstance: {
      label: "Special circumstance",
      hint: "Disability of 33% or more, grade II or III dependency, electrical medical equipment, or a victim of gender violence or terrorism.",
    },
  },
  submit: "Check",
  changeAnswers: "Change my answers",
  notEligible: "You don't qualify with these details",
  eligible: {
    vulnerable: "As a vulnerable consumer you qualify for",
    severely_vulnerable: "As a severely vulnerable consumer you qualify for",
  },
  discount: "off",
  limit: "It applies to power and to the first {{limit}} a year.",
  validTo: "This percentage is in force until {{date}}.",
  reasons: {
    income: "Your income is within your household's limit of {{limit}}.",
    large_family: "Large families qualify at any income.",
    minimum_pension: "You qualify because of the minimum pension.",
    minimum_living_income: "You qualify because of the minimum living income.",
    income_above_limit:
      "Your income is above your household's limit of {{limit}} a year.",
    not_main_residence: "The social discount applies only to your main home.",
  },
  howToApply: "How to apply",
  estimate:
    "This is an estimate: it's confirmed when your application is reviewed.",
  steps: [
    "Choose a reference supplier, such as Curenergía or Energía XXI.",
    "Fill in its social discount form. You need the PVPC tariff and 10 kW or less.",
    "Attach each member's DNI or NIE, your residence certificate and proof of your situation.",
    "Once it is granted, add your new bill here and we'll include it when we compare.",
  ],
};
