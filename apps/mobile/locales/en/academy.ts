export const academy = {
  tab: "Learn",
  guide: "Quick guide",
  guides: "Quick guides",
  courses: "Courses with a certificate",
  resume: "Pick up where you left off",
  suggestion: "A course to start today",
  readingTime: "{{minutes}}\u00a0min read",
  apply: "Put it into practice",
  missing: {
    title: "No longer available",
    message: "Go back to see the current guides and courses.",
  },
  supplyRequired: {
    electricity:
      "To see this with your own data, add your electricity supply first.",
    gas: "To see this with your own data, add your gas supply first.",
  },
  screens: {
    account: "Go to Account",
    add_supply: "Add a supply",
    bill_import: "Scan or upload my bill",
    bills: "See my bills",
    compare: "Compare tariffs",
    compare_gas: "Compare gas tariffs",
    consumption: "See my consumption",
    consumption_import: "Import consumption",
    map: "Open the map",
    meter_link: "Go to my meter",
    power: "Check my power",
    prices: "See today's price",
    social_discount: "See if I qualify",
    solar: "Go to Solar",
    weather: "See the weather",
  },
  course: {
    label: "Free course",
    progress: "Course progress",
    lessonsRead_one: "{{completed}} of {{count}} lesson read",
    lessonsRead_other: "{{completed}} of {{count}} lessons read",
    passed: "Passed · {{score}}",
    start: "Start the course",
    continue: "Continue",
  },
  lesson: {
    label: "Lesson",
    read: "{{title}}, read",
    next: "Next lesson",
    offline:
      "You can keep reading, but offline we can't mark this lesson as read.",
  },
  quiz: {
    label: "Final quiz",
    teaser_one:
      "{{count}} question. Score {{passingScore}} to earn the certificate.",
    teaser_other:
      "{{count}} questions. Score {{passingScore}} to earn the certificate.",
    bestScore:
      "Your best score is {{score}}. The pass mark is {{passingScore}}.",
    start: "Take the quiz",
    progress: "Quiz progress",
    position: "Question {{number}} of {{total}}",
    next: "Next",
    previous: "Previous",
    submit: "Mark my quiz",
    correctCount: "You got {{correct}} of {{total}} right",
    passed: "Well done! You've passed the course.",
    failed:
      "You need {{passingScore}} for the certificate. Go over your mistakes and try again.",
    review: "To go over",
    chosenOption: "Your answer: {{option}}",
    correctOption: "Correct: {{option}}",
    retry: "Retake the quiz",
  },
  certificate: {
    label: "Certificate",
    open: "See my certificate",
    name: "Full name",
    nameHint: "It's printed just as you type it.",
    namePlaceholder: "Your name",
    nameRequired: "Enter the name you want on the certificate.",
    download: "Download PDF",
    share: "Share PDF",
    stored:
      "It's saved in your account. Come back to this course to share it whenever you like.",
    document: {
      heading: "Certificate of achievement",
      introduction: "Tarifaro certifies that",
      achievement: "has passed the course",
      scoreLabel: "Score",
      dateLabel: "Date",
      disclaimer:
        "Free, independent training on household energy. Not an official qualification.",
    },
  },
  errors: {
    quiz_answers_mismatch:
      "We updated the quiz while you were taking it. Check your answers and send it again.",
    course_not_passed: "Pass the quiz to earn the certificate.",
    certificate_invalid: "We couldn't create the PDF. Try again.",
  },
};
