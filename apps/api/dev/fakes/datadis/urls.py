"""Serves the fake Datadis API, and a page on which to act as the holder."""

import time

import httpx
from django import forms
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import path
from django.views.decorators.csrf import csrf_exempt

from dev.fakes.datadis.state import authorize_operator, open_fake_datadis
from tarifaro.meters.models import MeterLink

# Makes the progress of a first sync visible.
LATENCY_SECONDS = 0.1


class LinkField(forms.ModelChoiceField):
    def label_from_instance(self, obj: MeterLink) -> str:
        return f"{obj.supply.alias} ({obj.supply.cups})"


class AuthorizationForm(forms.Form):
    supply = LinkField(
        MeterLink.objects.exclude(holder_nif="").order_by("-requested_at"), empty_label=None
    )
    end_date = forms.DateField(
        input_formats=["%d/%m/%Y"], help_text="DD/MM/YYYY. A past date withdraws the authorization."
    )


@csrf_exempt
def serve_portal(request: HttpRequest) -> HttpResponse:
    form = AuthorizationForm(request.POST or None)
    if form.is_valid():
        link = form.cleaned_data["supply"]
        authorize_operator(link.supply, link.holder_nif, form.cleaned_data["end_date"])
    return render(request, "datadis/portal.html", {"form": form})


@csrf_exempt
def serve_api(request: HttpRequest, api_path: str) -> HttpResponse:
    time.sleep(LATENCY_SECONDS)
    url, headers = request.build_absolute_uri(), dict(request.headers)
    with open_fake_datadis() as datadis:
        response = datadis.handle_request(
            httpx.Request(str(request.method), url, headers=headers, content=request.body)
        )
    return HttpResponse(response.content, "text/plain", response.status_code)


urlpatterns = [path("", serve_portal), path("<path:api_path>", serve_api)]
