from uuid import UUID

from django.http import HttpResponse
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.academy import quiz, selectors, services
from tarifaro.academy.serializers import (
    CertificateDetailSerializer,
    CertificateUploadSerializer,
    CourseDetailSerializer,
    GuideDetailSerializer,
    QuizAttemptSerializer,
    QuizQuestionSerializer,
    QuizResultSerializer,
)
from tarifaro.accounts.authentication import get_user
from tarifaro.accounts.serializers import LocaleSerializer
from tarifaro.core.file_responses import build_file_response
from tarifaro.core.negotiation import IgnoreAcceptHeader
from tarifaro.core.validation import validate_input


class GuideListView(APIView):
    @extend_schema(parameters=[LocaleSerializer], responses=GuideDetailSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_input(LocaleSerializer, request.query_params)
        return Response(selectors.list_guide_details(query["locale"]))


class CourseListView(APIView):
    @extend_schema(parameters=[LocaleSerializer], responses=CourseDetailSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the courses with their lessons and the user's progress."""
        query = validate_input(LocaleSerializer, request.query_params)
        return Response(selectors.list_course_details(get_user(request), query["locale"]))


class LessonCompletionView(APIView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, lesson_id: UUID) -> Response:
        user = get_user(request)
        services.complete_lesson(user, selectors.get_lesson(user, lesson_id))
        return Response(status=204)


class QuestionListView(APIView):
    @extend_schema(parameters=[LocaleSerializer], responses=QuizQuestionSerializer(many=True))
    def get(self, request: Request, course_id: UUID) -> Response:
        """List the quiz's questions, without their answers."""
        query = validate_input(LocaleSerializer, request.query_params)
        course = selectors.get_course(get_user(request), course_id)
        return Response(quiz.list_quiz_questions(course, query["locale"]))


class QuizAttemptView(APIView):
    @extend_schema(request=QuizAttemptSerializer, responses=QuizResultSerializer)
    def post(self, request: Request, course_id: UUID) -> Response:
        """Grade the quiz and explain each wrong answer. The best score is kept."""
        user = get_user(request)
        course = selectors.get_course(user, course_id)
        data = validate_input(QuizAttemptSerializer, request.data)
        return Response(quiz.submit_quiz(user, course, **data, today=timezone.localdate()))


class CertificateUploadView(APIView):
    parser_classes = [MultiPartParser]
    throttle_scope = "uploads"

    @extend_schema(
        request=CertificateUploadSerializer, responses={201: CertificateDetailSerializer}
    )
    def post(self, request: Request, course_id: UUID) -> Response:
        """Store the PDF that the app printed for a passed course, replacing any earlier one."""
        user = get_user(request)
        course = selectors.get_course(user, course_id)
        data = validate_input(CertificateUploadSerializer, request.data)
        certificate = services.store_certificate(user, course, **data)
        return Response(selectors.describe_certificate(certificate), status=201)


class CertificateFileView(APIView):
    content_negotiation_class = IgnoreAcceptHeader

    @extend_schema(responses={(200, "application/pdf"): bytes})
    def get(self, request: Request, certificate_id: UUID) -> HttpResponse:
        certificate = selectors.get_certificate(get_user(request), certificate_id)
        return build_file_response(certificate.file, "application/pdf", f"{certificate.id}.pdf")
