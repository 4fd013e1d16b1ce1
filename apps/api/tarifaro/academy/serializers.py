from rest_framework import serializers
from rest_framework_dataclasses.serializers import DataclassSerializer

from tarifaro.academy.models import Certificate
from tarifaro.academy.quiz import QuizAnswer, QuizQuestion, QuizResult
from tarifaro.academy.results import CertificateDetail, CourseDetail, GuideDetail
from tarifaro.accounts.serializers import LocaleSerializer
from tarifaro.core.serializers import ResultSerializer

MAX_ANSWER_COUNT = 100


class QuizAnswerSerializer(DataclassSerializer):
    class Meta:
        dataclass = QuizAnswer


class QuizAttemptSerializer(LocaleSerializer):
    answers = serializers.ListField(
        child=QuizAnswerSerializer(), allow_empty=False, max_length=MAX_ANSWER_COUNT
    )


class CertificateUploadSerializer(serializers.ModelSerializer):
    class Meta:
        model = Certificate
        fields = ["holder_name", "score", "file"]


class GuideDetailSerializer(ResultSerializer):
    class Meta:
        dataclass = GuideDetail


class CourseDetailSerializer(ResultSerializer):
    class Meta:
        dataclass = CourseDetail


class CertificateDetailSerializer(ResultSerializer):
    class Meta:
        dataclass = CertificateDetail


class QuizQuestionSerializer(ResultSerializer):
    class Meta:
        dataclass = QuizQuestion


class QuizResultSerializer(ResultSerializer):
    class Meta:
        dataclass = QuizResult
