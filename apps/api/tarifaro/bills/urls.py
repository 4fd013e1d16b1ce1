from django.urls import path

from tarifaro.bills import views
from tarifaro.bills.drafts.views import BillDraftDetailView, BillDraftListView

urlpatterns = [
    path("bills", views.BillListView.as_view()),
    path("bills/drafts", BillDraftListView.as_view()),
    path("bills/drafts/<uuid:draft_id>", BillDraftDetailView.as_view()),
    path("bills/<uuid:bill_id>", views.BillDetailView.as_view()),
    path("bills/<uuid:bill_id>/file", views.BillFileView.as_view()),
    path("bills/<uuid:bill_id>/pages/<int:page_index>", views.BillPageView.as_view()),
]
