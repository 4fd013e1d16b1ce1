from dataclasses import dataclass
from datetime import date
from uuid import UUID

from tarifaro.academy.models import ContentIcon, LinkedScreen
from tarifaro.academy.texts import ArticleBlock


@dataclass(frozen=True)
class ArticleDetail:
    id: UUID
    title: str
    summary: str
    reading_minutes: int
    blocks: list[ArticleBlock]
    screen: LinkedScreen


@dataclass(frozen=True)
class GuideDetail(ArticleDetail):
    icon: ContentIcon


@dataclass(frozen=True)
class LessonDetail(ArticleDetail):
    is_completed: bool


@dataclass(frozen=True)
class CertificateDetail:
    id: UUID
    holder_name: str
    score: int


@dataclass(frozen=True)
class BestQuizResult:
    score: int
    scored_on: date
    is_passed: bool


@dataclass(frozen=True)
class CourseDetail:
    id: UUID
    title: str
    summary: str
    icon: ContentIcon
    lessons: list[LessonDetail]
    question_count: int
    passing_score: int
    best_result: BestQuizResult | None
    certificate: CertificateDetail | None
