from dev.wiring import FAKES_URL

ENVIRONMENT_DEFAULTS: dict[str, str] = {
    "GOOGLE_ANDROID_CLIENT_ID": "fake-google-android-client",
    "GOOGLE_IOS_CLIENT_ID": "fake-google-ios-client",
    "APPLE_CLIENT_ID": "fake-apple-client",
    "GOOGLE_JWKS_URL": f"{FAKES_URL}/id-provider/keys",
    "APPLE_JWKS_URL": f"{FAKES_URL}/id-provider/keys",
}
