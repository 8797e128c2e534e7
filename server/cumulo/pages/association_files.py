"""The files that let iOS and Android trust the app with this domain's links and passkeys."""

from typing import Any

from fastapi import APIRouter

from cumulo.dependencies import AppSettings
from cumulo.errors import NotFoundError

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> dict[str, Any]:
    if settings.apple_app_id is None:
        raise NotFoundError("APPLE_APP_ID is not set.")
    app_ids = [settings.apple_app_id]
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/auth/link"}]}]},
        "webcredentials": {"apps": app_ids},
    }


@router.get("/assetlinks.json")
async def get_android_association(settings: AppSettings) -> list[dict[str, Any]]:
    if not settings.android_cert_fingerprints:
        raise NotFoundError("ANDROID_CERT_FINGERPRINTS is not set.")
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": settings.android_package_name,
            "sha256_cert_fingerprints": settings.android_cert_fingerprints,
        },
    }
    return [statement]
