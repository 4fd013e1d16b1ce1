from django.urls import path

from tarifaro.privacy import views

urlpatterns = [
    path("account/export", views.ExportView.as_view()),
    path("account/deletion", views.DeletionView.as_view()),
]
