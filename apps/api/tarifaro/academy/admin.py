from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.postgres.fields import ArrayField
from django.db import models

from tarifaro.academy.models import Course, Guide, Lesson, Question

WIDE_TEXT_FIELDS: dict[type[models.Field], dict[str, Any]] = {
    models.CharField: {"widget": forms.TextInput({"class": "vLargeTextField"})},
    # The default delimiter, a comma, occurs inside options.
    ArrayField: {
        "delimiter": "\n",
        "widget": forms.Textarea({"class": "vLargeTextField", "rows": 4}),
    },
}


@admin.register(Guide)
class GuideAdmin(admin.ModelAdmin):
    list_display = ["title_es", "position", "screen"]
    formfield_overrides = WIDE_TEXT_FIELDS


class CourseInline(admin.StackedInline):
    extra = 0
    min_num = 1
    formfield_overrides = WIDE_TEXT_FIELDS


class LessonInline(CourseInline):
    model = Lesson


class QuestionInline(CourseInline):
    model = Question


@admin.register(Course)
class CourseAdmin(admin.ModelAdmin):
    list_display = ["title_es", "position", "is_published"]
    inlines = [LessonInline, QuestionInline]
    formfield_overrides = WIDE_TEXT_FIELDS
