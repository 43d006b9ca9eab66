"""Renders the friend pages and serves their static files."""

from http import HTTPStatus
from urllib.parse import urlsplit

from fastapi import Response
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import Scope

from safety_alert.runtime import Transaction
from safety_alert.schemas.friend_pages import LinkStatus
from safety_alert.services.link_status import get_link_site

TEMPLATES = Environment(
    loader=PackageLoader("safety_alert", "templates/friend"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class RevalidatedStaticFiles(StaticFiles):
    """The file names hold no version, so a browser must revalidate its cached copy."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        return response


static_files = GZipMiddleware(
    RevalidatedStaticFiles(packages=[("safety_alert", "static")]), compresslevel=5
)


async def render_page(
    transaction: Transaction,
    template_name: str,
    status: LinkStatus | None,
    status_code: HTTPStatus = HTTPStatus.OK,
) -> HTMLResponse:
    settings = transaction.settings
    html = TEMPLATES.get_template(template_name).render(
        status=status,
        site=await get_link_site(transaction),
        tile_url=settings.map_tile_url,
        tile_attribution=settings.map_tile_attribution,
    )
    # The page's URL is a bearer secret.
    headers = {
        "Content-Security-Policy": _build_content_security_policy(settings.map_tile_url),
        "Referrer-Policy": "strict-origin",
        "X-Robots-Tag": "noindex, nofollow",
    }
    return HTMLResponse(html, status_code, headers)


async def render_expired_page(transaction: Transaction) -> HTMLResponse:
    return await render_page(transaction, "link_expired.html", None, HTTPStatus.NOT_FOUND)


def _build_content_security_policy(tile_url: str | None) -> str:
    # Leaflet cancels a tile request by pointing the image at a data: URL.
    image_sources = "'self' data:"
    if tile_url is not None:
        parts = urlsplit(tile_url)
        image_sources += f" {parts.scheme}://{parts.netloc.replace('{s}', '*')}"
    return (
        f"default-src 'self'; img-src {image_sources}; object-src 'none'; base-uri 'none'; "
        "form-action 'none'; frame-ancestors 'none'"
    )
