from django.urls import path

from tarifaro.academy import views

urlpatterns = [
    path("guides", views.GuideListView.as_view()),
    path("courses", views.CourseListView.as_view()),
    path("courses/<uuid:course_id>/questions", views.QuestionListView.as_view()),
    path("courses/<uuid:course_id>/attempts", views.QuizAttemptView.as_view()),
    path("courses/<uuid:course_id>/certificate", views.CertificateUploadView.as_view()),
    path("lessons/<uuid:lesson_id>/completion", views.LessonCompletionView.as_view()),
    path("certificates/<uuid:certificate_id>/file", views.CertificateFileView.as_view()),
]
