from django.urls import path

from tarifaro.accounts.views import account, auth

urlpatterns = [
    path("auth/email-codes", auth.EmailCodeView.as_view()),
    path("auth/sessions", auth.SessionView.as_view()),
    path("auth/providers", auth.ProviderListView.as_view()),
    path("auth/nonces", auth.NonceView.as_view()),
    path("auth/social-sessions", auth.SocialSessionView.as_view()),
    path("auth/two-factor-sessions", auth.TwoFactorSessionView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/sign-out", auth.SignOutView.as_view()),
    path("account", account.AccountView.as_view()),
    path("account/two-factor/setup", account.TwoFactorSetupView.as_view()),
    path("account/two-factor/enable", account.TwoFactorEnableView.as_view()),
    path("account/two-factor/disable", account.TwoFactorDisableView.as_view()),
]
