from collections.abc import Mapping

from fastapi import Request
from fastapi.responses import HTMLResponse

from festoon.routes.dependencies import get_app_context
from festoon.services.guest_page.manifest import load_manifest
from festoon.templating import render_template

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        "img-src 'self'",
        "connect-src 'self'",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
)
PAGE_HEADERS = {"Content-Security-Policy": CONTENT_SECURITY_POLICY, "X-Robots-Tag": "noindex"}


def render_page(
    request: Request,
    template_name: str,
    context: Mapping[str, object] | None = None,
    status_code: int = 200,
) -> HTMLResponse:
    """Render a template that extends `pages/base.html`."""
    manifest = load_manifest(get_app_context(request).settings)
    html = render_template(template_name, assets=manifest, **(context or {}))
    return HTMLResponse(html, status_code, PAGE_HEADERS)
