import { CertificateScreen } from "@/app/certificate";
import { ContactScreen } from "@/app/contact";
import { CourseScreen } from "@/app/course";
import { FaqScreen } from "@/app/faq";
import { GuideScreen } from "@/app/guide";
import { LessonScreen } from "@/app/lesson";
import { QuizScreen } from "@/app/quiz";
import { TicketsScreen } from "@/app/tickets";

export type AcademyParams = {
  Guide: { guideId: string };
  Course: { courseId: string };
  Lesson: { courseId: string; lessonId: string };
  Quiz: { courseId: string };
  Certificate: { courseId: string };
  Faq: undefined;
  Contact: { subject?: string };
  Tickets: undefined;
};

/** Route name to screen component. */
export const academyScreens = {
  Guide: GuideScreen,
  Course: CourseScreen,
  Lesson: LessonScreen,
  Quiz: QuizScreen,
  Certificate: CertificateScreen,
  Faq: FaqScreen,
  Contact: ContactScreen,
  Tickets: TicketsScreen,
};
