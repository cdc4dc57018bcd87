"""The pages that mails link to. A GET changes nothing, because mail scanners follow links."""

import re
from email.utils import parseaddr

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from festoon.routes.dependencies import SessionDep, SettingsDep
from festoon.routes.page_response import render_page
from festoon.schemas.types import normalize_email
from festoon.services import accounts, reminders
from festoon.services.account_mail import build_magic_link_query
from festoon.services.magic_links import CODE_LENGTH, CODE_LIFETIME_MINUTES
from festoon.services.sessions import SESSION_LIFETIME
from festoon.services.signed_tokens import read_token_subject

router = APIRouter(include_in_schema=False)

MAGIC_CODE_PATTERN = re.compile(f"[0-9]{{{CODE_LENGTH}}}")


def render_invalid_link(request: Request) -> HTMLResponse:
    return render_page(request, "account/invalid_link.html", status_code=410)


@router.get("/privacy")
async def show_privacy(request: Request, settings: SettingsDep) -> HTMLResponse:
    context = {
        "contact_email": parseaddr(settings.mail_from)[1],
        "session_lifetime_days": SESSION_LIFETIME.days,
    }
    return render_page(request, "account/privacy.html", context)


@router.get("/magic-link")
async def show_magic_link(request: Request, email: str = "", code: str = "") -> HTMLResponse:
    """Does not look the code up, so the page cannot be used to test guesses."""
    try:
        email = normalize_email(email)
    except ValueError:
        return render_invalid_link(request)
    if not MAGIC_CODE_PATTERN.fullmatch(code):
        return render_invalid_link(request)
    context = {
        "email": email,
        "code": code,
        "app_url": f"festoon://magic-link?{build_magic_link_query(email, code)}",
        "lifetime_minutes": CODE_LIFETIME_MINUTES,
    }
    return render_page(request, "account/magic_link.html", context)


@router.api_route("/verify-email/{token}", methods=["GET", "POST"])
async def verify_email(
    token: str, request: Request, session: SessionDep, settings: SettingsDep
) -> HTMLResponse:
    user = await accounts.find_user_to_verify(session, settings, token)
    if user is None:
        return render_invalid_link(request)
    if request.method == "POST":
        await accounts.mark_email_verified(session, user)
    return render_page(request, "account/verify_email.html", {"user": user})


@router.api_route("/stop-reminders/{token}", methods=["GET", "POST"])
async def stop_reminders(
    token: str, request: Request, session: SessionDep, settings: SettingsDep
) -> HTMLResponse:
    """The POST also serves the one-click unsubscribe button of mail clients (RFC 8058)."""
    email_hash = read_token_subject(settings, "stop-reminders", token)
    if email_hash is None:
        return render_invalid_link(request)
    is_stopped = request.method == "POST"
    if is_stopped:
        await reminders.opt_out_of_reminders(session, email_hash)
    return render_page(request, "account/stop_reminders.html", {"is_stopped": is_stopped})
