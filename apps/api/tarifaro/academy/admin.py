from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from tarifaro.academy.models import Course, Guide, Lesson, Question
from tarifaro.core.admin_forms import WIDE_TEXT_FIELDS


@admin.register(Guide)
class GuideAdmin(admin.ModelAdmin):
    list_display = ["title_es", "position", "screen"]
    formfield_overrides = WIDE_TEXT_FIELDS


class CourseInline(admin.StackedInline):
    extra = 0
    min_num = 1
    formfield_overrides = WIDE_TEXT_FIELDS

    def get_formset(self, request: HttpRequest, obj: Any = None, **kwargs: Any) -> Any:
        return super().get_formset(request, obj, validate_min=True, **kwargs)


class LessonInline(CourseInline):
    model = Lesson


class QuestionInline(CourseInline):
    model = Question


@admin.register(Course)
class CourseAdmin(admin.ModelAdmin):
    list_display = ["title_es", "position", "is_published"]
    inlines = [LessonInline, QuestionInline]
    formfield_overrides = WIDE_TEXT_FIELDS
