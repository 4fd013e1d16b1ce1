from django.urls import path, re_path

from tarifaro.tariffs import views

urlpatterns = [
    path("tariffs", views.TariffListView.as_view()),
    path("market-prices", views.MarketPriceView.as_view()),
    path("social-discount/assessments", views.SocialDiscountView.as_view()),
    re_path(r"^logos/(?P<file_name>[\w.-]+)$", views.LogoView.as_view()),
]
